import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { FIND_DEFAULTS, PAYLOAD_SCHEMAS } from '../../records';
import { ImportError } from '../importError';
import { buildTrackEntries } from '../tracks/buildTrackEntries';
import { buildKml, buildPolygon, buildTrack, ignoreProgress, planContents } from './importFixtures';

const CSV = `My finds;;\nNo;Date;Time;Item;Metal;Field;NGR;Lat;Lon;Depth (in);Weight;Qty;Notes
1;21/09/2019;14:05;Groat;Silver;Top;SP 418 305;;;7 1/2;1,250;2;"Bent; £40"
1;03/04/2019;;Bell;Pb;Mill;;51°58.3'N;-1,39;9";3.1 g;;`;
const GPX = `<gpx><wpt lat="52" lon="-1"><name>Groat</name><time>2021-05-14T10:00:03+01:00</time></wpt>
${buildTrack([null, '2021-05-14T10:00:00Z', null, '2021-05-14T10:02:00Z'])}
<rte><rtept lat="52" lon="-1"/><rtept lat="52.001" lon="-1"/></rte></gpx>`;
const KML = buildKml(
  buildPolygon(),
  '<description><![CDATA[<b>Bent</b>]]></description><Point><coordinates>-1,52</coordinates></Point>',
  '<gx:Track><when>2021-05-14T10:00:00Z</when><gx:coord>-1 52</gx:coord><gx:coord>-1 52.001</gx:coord></gx:Track>',
);
const ID = '0b8f3e7a-52b4-4a39-9d6c-6f1c7d0e41c5';
const RECORDS_JSON = JSON.stringify({
  formatVersion: 1,
  mediaPaths: {},
  records: {
    find: [
      {
        ...FIND_DEFAULTS,
        id: ID,
        category: 'coin',
        source: 'phone',
        createdAt: '2021-05-14T10:00:00Z',
        utcOffsetMinutes: 0,
      },
    ],
  },
});
const TOKENS = [
  ...'"<>&;,./-: \n\t\x0009é😀',
  '',
  '1e999',
  '99999999999',
  '__proto__',
  'x'.repeat(6000),
  ' '.repeat(6000),
  '9'.repeat(6000),
];

const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(4), fc.constantFrom(...TOKENS)), {
  minLength: 1,
  maxLength: 4,
});

function applyEdits(contents, edits) {
  return edits.reduce((bytes, [position, deleteCount, token]) => {
    const index = position % bytes.length;
    return Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from(token),
      bytes.subarray(index + deleteCount),
    ]);
  }, Buffer.from(contents));
}

async function listInvalidRecords(contents) {
  try {
    const { records } = await planContents(contents);
    for (const { track } of records.hunt)
      await buildTrackEntries(track.points, track.shiftMs, ignoreProgress);
    return Object.values(records)
      .flat()
      .filter(({ entity, payload }) => !PAYLOAD_SCHEMAS[entity].safeParse(payload).success);
  } catch (error) {
    if (error instanceof ImportError) return [];
    throw error;
  }
}

test.each([
  ['CSV', (edits) => applyEdits(CSV, edits)],
  ['GPX', (edits) => applyEdits(GPX, edits)],
  ['KML', (edits) => applyEdits(KML, edits)],
  [
    'KMZ',
    (edits) => applyEdits(zipSync({ 'doc.kml': strToU8(KML) }, { mtime: '2021-05-14' }), edits),
  ],
  ['export', (edits) => zipSync({ 'records.json': applyEdits(RECORDS_JSON, edits) })],
])('a corrupted %s file gives valid records or an ImportError', async (_, buildContents) => {
  const property = fc.asyncProperty(fc.noBias(editsArbitrary), async (edits) => {
    expect(await listInvalidRecords(buildContents(edits))).toEqual([]);
  });

  await fc.assert(property, { seed: 17, numRuns: 400 });
});
