/** A local file as FormData takes it. Phones stream it from its address. */
export const toFormPart = async (uri, type) => ({ uri, type, name: 'upload' });
