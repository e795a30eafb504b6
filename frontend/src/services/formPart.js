/** A local file as FormData takes it. Phones stream it from its address. */
export const formPartOf = async (uri, type) => ({ uri, type, name: 'upload' });
