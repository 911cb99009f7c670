/** Drops a byte-order mark. Throws a `TypeError` when `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
