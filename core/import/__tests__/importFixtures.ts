import { planImport } from '../plan/planImport';
import { readImportFile } from '../readImportFile';

export const NOW_MS = Date.parse('2027-01-02T09:00:00.000Z');

export const ignoreProgress = async () => undefined;

export function readContents(contents) {
  const bytes = new Uint8Array(Buffer.from(contents));
  const readBytes = async (offset, length) => bytes.subarray(offset, offset + length);
  return readImportFile({ sizeBytes: bytes.length, readBytes }, NOW_MS, ignoreProgress);
}

/** `earlierPlan` stands for the account's records. */
export async function planContents(contents, { choices = {}, earlierPlan, ...overrides } = {}) {
  const records = Object.fromEntries(
    ['permission', 'site', 'hunt', 'find', 'flag'].map((entity) => [
      entity,
      earlierPlan ? listRecords(earlierPlan, entity) : [],
    ]),
  );
  const context = {
    importId: crypto.randomUUID(),
    deviceId: crypto.randomUUID(),
    nowMs: NOW_MS,
    unitSystem: 'metric',
    records,
    texts: { undatedFind: 'No date.', estimatedTimes: 'Estimated.', unnamedSite: 'Site' },
    createUuid: () => crypto.randomUUID(),
    getUtcOffsetMinutes: () => 0,
    ...overrides,
  };
  return planImport(await readContents(contents), choices, context, ignoreProgress);
}

export function listRecords(plan, entity) {
  return plan.records[entity].map(({ id, payload }) => ({ ...payload, id }));
}

export async function planFinds(contents, options) {
  return listRecords(await planContents(contents, options), 'find');
}

/** One point for each of `times`, 1.1 m north of the previous one. */
export function buildTrack(times, name = 'Top Field') {
  const points = times.map(
    (time, index) =>
      `<trkpt lat="${52 + index / 1e5}" lon="-1">${time ? `<time>${time}</time>` : ''}</trkpt>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

export function buildKml(...placemarks) {
  const elements = placemarks.map((placemark) => `<Placemark>${placemark}</Placemark>`);
  return `<kml><Document><name>My places</name><Folder>${elements.join('')}</Folder></Document></kml>`;
}

export function buildPolygon(
  coordinates = '-1.001,51.999 -0.999,51.999 -0.999,52.001 -1.001,52.001 -1.001,51.999',
) {
  return `<Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
}
