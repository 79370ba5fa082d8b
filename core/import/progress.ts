import { mapChunks } from '../time';

/** Receives a fraction from 0 to 1 between chunks. It yields to the screen, and cancels by rejecting. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps the progress of one stage to the range from `start` to `end`. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

export async function visitInChunks<T>(
  items: readonly T[],
  chunkLength: number,
  reportProgress: ReportProgress,
  visitItem: (item: T, index: number) => void,
): Promise<void> {
  let visitedCount = 0;
  const yieldToUi = (): Promise<void> => reportProgress(visitedCount / items.length);
  if (items.length > 0) await yieldToUi();
  await mapChunks(items, chunkLength, yieldToUi, (chunk) => {
    for (const item of chunk) visitItem(item, visitedCount++);
  });
}
