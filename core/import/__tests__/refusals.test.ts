import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { IMPORT_LIMITS } from '../importError';
import { readImportFile } from '../readImportFile';
import { ignoreProgress, NOW_MS, readContents } from './importFixtures';

function buildZip(path, text = '') {
  return Buffer.from(zipSync({ [path]: strToU8(text) }));
}

function buildKmzWithDeclaredSize(sizeBytes) {
  const zip = buildZip('doc.kml', `<kml>${' '.repeat(100_000)}</kml>`);
  zip.writeUInt32LE(sizeBytes, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['a blank file', ' \n', 'empty'],
  ['an XLSX workbook', buildZip('xl/workbook.xml'), 'workbook'],
  ['an ODS workbook', buildZip('content.xml'), 'workbook'],
  ['a Numbers workbook', buildZip('Index/Document.iwa'), 'workbook'],
  ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex'), 'unsupported'],
  ['GeoJSON', '{"type":"Point","coordinates":[1,2]}', 'unsupported'],
  ['a TCX file', '<TrainingCenterDatabase/>', 'unsupported'],
  ['plain prose', 'Went out on Sunday.\nNothing but foil.', 'unsupported'],
  ['a zip of photos', buildZip('groat.jpg'), 'unsupportedArchive'],
  ['a truncated zip', buildZip('doc.kml').subarray(0, 60), 'invalidArchive'],
  [
    'a zip entry past the limit',
    buildKmzWithDeclaredSize(IMPORT_LIMITS.textSizeBytes + 1),
    'tooLarge',
  ],
  ['a zip entry past its declared size', buildKmzWithDeclaredSize(100), 'invalidArchive'],
  ['too many rows', `Item\n${'a\n'.repeat(IMPORT_LIMITS.itemCount + 1)}`, 'tooManyItems'],
  [
    'too many columns',
    `Item,Date\n${'a,'.repeat(IMPORT_LIMITS.columnCount + 1)}`,
    'tooManyColumns',
  ],
  [
    'a later export',
    buildZip('records.json', '{"formatVersion":3,"records":{},"mediaPaths":{}}'),
    'newerExport',
  ],
])('refuses %s', async (_, contents, code) => {
  await expect(readContents(contents)).rejects.toMatchObject({ code });
});

test.each([
  ['invalidXml', '<gpx>\n<trk>\n<trkseg'],
  ['invalidQuote', 'Item,Notes\nGroat,Bent\nBell,"Still rings\nKey,Iron'],
])('names the line of an %s error', async (code, contents) => {
  await expect(readContents(contents)).rejects.toMatchObject({ code, lineNumber: 3 });
});

test('refuses a file past the size limit after reading only its signature', async () => {
  const readLengths = [];
  const file = {
    sizeBytes: IMPORT_LIMITS.textSizeBytes + 1,
    async readBytes(_, lengthBytes) {
      readLengths.push(lengthBytes);
      return strToU8('<gpx');
    },
  };

  await expect(readImportFile(file, NOW_MS, ignoreProgress)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readLengths).toEqual([4]);
});
