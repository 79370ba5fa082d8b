/** Resolves once the user interface has had a turn. */
export type YieldToUi = () => Promise<void>;

/** Calls `mapChunk` for each `chunkSize` of `items`, and awaits `yieldToUi` between two calls. */
export async function mapChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  yieldToUi: YieldToUi,
  mapChunk: (chunk: Item[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    if (index > 0) await yieldToUi();
    results.push(mapChunk(items.slice(index, index + chunkSize)));
  }
  return results;
}
