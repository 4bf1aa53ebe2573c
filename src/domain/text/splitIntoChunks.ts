/** Every chunk but the last has `chunkLength` characters. */
export function splitIntoChunks(text: string, chunkLength: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length; start += chunkLength) {
    chunks.push(text.slice(start, start + chunkLength));
  }
  return chunks;
}
