/** Only a browser counts clicks. */
export function useDoubleClickGuard() {}
