/** Keeps a row far below Android's 2 MiB read limit, even at three bytes a character. */
const MAX_CHUNK_LENGTH = 250_000;
/** iOS deletes a value that shrinks below this length before it writes the replacement. */
const MIN_VALUE_LENGTH = 1_025;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Appends whitespace, which `JSON.parse` ignores at the end of a document. */
export function padValue(json: string): string {
  return json.padEnd(MIN_VALUE_LENGTH);
}

/** Splits `json` into storable values without separating a surrogate pair. */
export function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < json.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(json.charCodeAt(endIndex - 1))) endIndex -= 1;
    chunks.push(padValue(json.slice(startIndex, endIndex)));
    startIndex = endIndex;
  }
  return chunks;
}
