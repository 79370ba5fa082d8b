import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { createZipWriter } from '../zipWriter';

const LINES = Array.from({ length: 20_000 }, (_, index) => `🪙 ${index} æ ${Math.sin(index)}`);

function createWriter(yieldToUi = async () => undefined) {
  const chunks = [];
  const file = { appendChunks: async (newChunks) => void chunks.push(...newChunks) };
  return { chunks, writer: createZipWriter(file, '2026-05-01T10:00:00.000Z', yieldToUi) };
}

test('writes text of many chunks intact', async () => {
  const { chunks, writer } = createWriter();

  await writer.writeLines('lines.txt', LINES, '\r\n');
  await writer.finishArchive();

  const zip = await JSZip.loadAsync(Buffer.concat(chunks), { checkCRC32: true });
  expect(await zip.file('lines.txt').async('string')).toBe(LINES.join('\r\n'));
});

test('reads only one chunk of lines before it yields', async () => {
  const { writer } = createWriter(() => Promise.reject(new Error('Cancelled')));
  const lineIterator = LINES.values();

  await expect(writer.writeLines('lines.txt', lineIterator)).rejects.toThrow('Cancelled');

  expect([...lineIterator].length).toBeGreaterThan(0.9 * LINES.length);
});
