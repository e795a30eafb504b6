/** Resolves to undefined if `promise` takes longer than `timeoutMs`. */
export const withTimeout = (promise, timeoutMs) =>
  Promise.race([promise, new Promise((resolve) => setTimeout(resolve, timeoutMs))]);
