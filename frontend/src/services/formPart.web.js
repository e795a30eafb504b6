/** A local file as FormData takes it. Browsers need its bytes. */
export const formPartOf = async (uri) => (await fetch(uri)).blob();
