/** A local file as FormData takes it. Browsers need its bytes. */
export const toFormPart = async (uri) => (await fetch(uri)).blob();
