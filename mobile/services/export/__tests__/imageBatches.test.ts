import { expect, test } from 'vitest';

import { buildFindRecord, generatePhotoKey } from '../../../../server/test-utils/records';
import { createTestApp } from '../../../test-utils/createTestApp';
import { createFindWithPhoto, exportAndOpen } from '../../../test-utils/exportedArchive';
import { listImageBatches } from '../imageBatches';

function buildFinds(year, findCount) {
  return Array.from({ length: findCount }, () =>
    buildFindRecord({
      createdAt: `${year}-06-01T09:00:00.000Z`,
      photoKeys: Array.from({ length: 5 }, generatePhotoKey),
    }),
  );
}

test('lists a batch for each year, and splits a year of more than 1,500 photos', () => {
  const batches = listImageBatches([...buildFinds(2025, 300), ...buildFinds(2026, 301)]);

  expect(batches.map(({ id, photoCount }) => [id, photoCount])).toEqual([
    ['2026-1', 1500],
    ['2026-2', 5],
    ['2025', 1500],
  ]);
});

test('exports every record with the photos of one batch', async () => {
  const app = await createTestApp();
  await createFindWithPhoto(app, 'old', { findNumber: 1, createdAt: '2025-06-01T09:00:00.000Z' });
  await createFindWithPhoto(app, 'new', { findNumber: 2 });
  const [, imageBatch] = app.account.exportService.listImageBatches();

  const { archive, listPaths, readCsv } = await exportAndOpen(app, { imageBatch });

  expect(archive.file.fileName).toBe('furrow-2027-01-02-photos-2025.zip');
  expect(listPaths('photos/')).toEqual(['photos/find-1-1.jpg']);
  expect(await readCsv()).toHaveLength(2);
});
