import { SaxesParser } from 'saxes';

import { assertWithinLimit, ImportError } from '../importError';
import type { ReportProgress } from '../progress';
import type { ElementHandler, GeoDocument } from './geoDocument';
import { createGpxHandler } from './gpxHandler';
import { createKmlHandler } from './kmlHandler';

const CHUNK_LENGTH = 16_000;

function createHandler(rootName: string, document: GeoDocument): ElementHandler {
  if (rootName === 'gpx') return createGpxHandler(document);
  if (rootName === 'kml' || rootName === 'document') return createKmlHandler(document);
  const code = rootName === 'workbook' ? 'workbook' : 'unsupported';
  throw new ImportError(code, `The root element is <${rootName}>, expected <gpx> or <kml>`);
}

/** Reads GPX or KML as a stream of elements. Rejects with an `ImportError`. */
export async function readGeoDocument(
  text: string,
  reportProgress: ReportProgress,
): Promise<GeoDocument> {
  const document: GeoDocument = { tracks: [], waypoints: [], areas: [], skippedItems: [] };
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let handler: ElementHandler | undefined;
  let elementText = '';

  // Hand-written descriptions use this entity of HTML.
  parser.ENTITIES.nbsp = ' ';
  parser.on('error', ({ message }) => {
    const { line } = parser;
    throw new ImportError('invalidXml', `Invalid XML at line ${line}: ${message}`, line);
  });
  parser.on('text', (chunk) => (elementText += chunk));
  parser.on('cdata', (chunk) => (elementText += chunk));
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    handler ??= createHandler(name, document);
    handler.openElement(name, tag.attributes);
    openNames.push(name);
    elementText = '';
  });
  parser.on('closetag', () => {
    handler?.closeElement(openNames.pop() ?? '', elementText.trim(), openNames.at(-1) ?? '');
    elementText = '';
  });

  const xml = text.trimStart();
  for (let index = 0; index < xml.length; index += CHUNK_LENGTH) {
    await reportProgress(index / xml.length);
    parser.write(xml.slice(index, index + CHUNK_LENGTH));
    const { tracks, waypoints, areas } = document;
    assertWithinLimit('itemCount', tracks.length + waypoints.length + areas.length);
  }
  parser.close();
  return document;
}
