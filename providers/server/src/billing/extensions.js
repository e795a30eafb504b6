const EXTENSIONS_TAG = 0xa3;

/** The DER values that sit side by side in `bytes`: each one's `tag`, `content` and `whole`. */
function readValues(bytes) {
  const values = [];
  for (let start = 0; start < bytes.length;) {
    const size = bytes[start + 1];
    const lengthBytes = size < 0x80 ? 0 : size - 0x80;
    const contentStart = start + 2 + lengthBytes;
    const end = contentStart + (lengthBytes ? bytes.readUIntBE(start + 2, lengthBytes) : size);
    values.push({
      tag: bytes[start],
      content: bytes.subarray(contentStart, end),
      whole: bytes.subarray(start, end),
    });
    start = end;
  }
  return values;
}

const childrenOf = (value) => readValues(value.content);

/** The ids of an X509Certificate's extensions, as DER in hex. Node has no call that lists them. */
export function extensionIds({ raw }) {
  const [signedPart] = childrenOf(readValues(raw)[0]);
  return childrenOf(signedPart)
    .filter(({ tag }) => tag === EXTENSIONS_TAG)
    .flatMap(childrenOf)
    .flatMap(childrenOf)
    .map((extension) => childrenOf(extension)[0].whole.toString('hex'));
}
