import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';

import { getMediaPath } from '../services/media/mediaPaths';
import { buildFindInput } from './buildFindInput';

/** Runs the export and opens it with readers that share no code with its writers. */
export async function exportAndOpen({ adapters, account }, options = {}) {
  const { archive } = await account.exportService.exportData({ includesImages: true, ...options });
  const bytes = Buffer.concat(adapters.fileStore.temporaryChunksByUri.get(archive.file.uri));
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const paths = Object.keys(zip.files);
  const readText = (path) => zip.file(path).async('string');
  const xmlParser = new DOMParser({ onError: onWarningStopParsing });

  return {
    archive,
    listPaths: (prefix) => paths.filter((path) => path.startsWith(prefix)),
    readText,
    readBinary: (path) => zip.file(path).async('binarystring'),
    readJson: async () => JSON.parse(await readText('records.json')),
    readCsv: async () => parse(await readText('finds.csv'), { bom: true, columns: true }),
    async readGpxFeatures() {
      const text = await readText(paths.find((path) => path.endsWith('.gpx')));
      return gpx(xmlParser.parseFromString(text, 'text/xml')).features;
    },
  };
}

export async function createFindWithPhoto({ adapters, account }, contents, overrides = {}) {
  const photoKey = `photo-${crypto.randomUUID()}.jpg`;
  await adapters.fileStore.appendText(getMediaPath(account.userId, photoKey), contents);
  return account.findService.createFind(buildFindInput({ ...overrides, photoKeys: [photoKey] }));
}
