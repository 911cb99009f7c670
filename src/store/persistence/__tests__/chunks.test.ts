import { splitIntoChunks } from '../chunks';

function listChunkLengths(json: string): number[] {
  return splitIntoChunks(json).map(chunk => chunk.length);
}

describe('splitIntoChunks', () => {
  it('pads a short value to 1,025 characters', () => {
    expect(listChunkLengths('[]')).toEqual([1_025]);
  });

  it('splits at 250,000 characters', () => {
    expect(listChunkLengths('a'.repeat(510_000))).toEqual([250_000, 250_000, 10_000]);
  });

  it('moves a surrogate pair on the boundary to the next chunk', () => {
    const chunks = splitIntoChunks(`${'a'.repeat(249_999)}🎉`);

    expect(chunks[1]?.trimEnd()).toBe('🎉');
  });
});
