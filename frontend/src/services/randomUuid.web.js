/** A version 4 UUID. Browsers have `crypto.randomUUID` only on https and localhost. */
export function randomUUID() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  // The version and variant bits of RFC 9562.
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
