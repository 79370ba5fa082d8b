import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { analyzeTrack } from '../../hunts';
import { getBoundaryVertices } from '../../permissions';
import { buildTrackEntries } from '../tracks/buildTrackEntries';
import {
  buildKml,
  buildPolygon,
  buildTrack,
  ignoreProgress,
  listRecords,
  planContents,
  planFinds,
} from './importFixtures';

const PIN = '<name>Groat</name><Point><coordinates>-1, 52, 0</coordinates></Point>';

async function buildFirstEntries(contents) {
  const { points, shiftMs } = (await planContents(contents)).records.hunt[0].track;
  return buildTrackEntries(points, shiftMs, ignoreProgress);
}

function buildKmlTrack(minute) {
  const whens = [0, 5].map((second) => `<when>2021-05-14T10:${minute}:0${second}Z</when>`);
  return `<gx:Track>${whens.join('')}<gx:coord>-1 52 90</gx:coord><gx:coord>-1 52.00003 90</gx:coord></gx:Track>`;
}

test('reads a GPX waypoint as a find', async () => {
  const gpx = `\n<?xml version="1.0"?><gpx><metadata><name>Export</name></metadata><wpt lon="-1" lat="52">
    <time>2021-05-14T10:00:00+02:00</time><name><![CDATA[ Groat ]]></name><cmt>Bent</cmt><desc>Bent</desc>
    <link href="a.jpg"><type>image/jpeg</type></link></wpt></gpx>`;

  expect(await planFinds(gpx)).toMatchObject([
    {
      title: 'Groat',
      notes: 'Bent',
      category: 'coin',
      lat: 52,
      lon: -1,
      createdAt: '2021-05-14T08:00:00.000Z',
      utcOffsetMinutes: 120,
    },
  ]);
});

test.each([
  ['a Garmin comment', '<gpx><wpt lat="52" lon="-1"><cmt>14-MAY-21 10:22:11</cmt></wpt></gpx>'],
  [
    'a Garmin extension',
    '<gpx><wpt lat="52" lon="-1"><extensions><ctx:CreationTime>2021-05-14T10:22:11Z</ctx:CreationTime></extensions></wpt></gpx>',
  ],
  [
    'KML data',
    buildKml(
      `<ExtendedData><Data name="Date"><value>14/05/2021</value></Data></ExtendedData>${PIN}`,
    ),
  ],
])('dates a find by %s', async (_, contents) => {
  expect((await planFinds(contents))[0].createdAt).toContain('2021-05-14');
});

test('reads pins as flags by choice', async () => {
  const plan = await planContents(buildKml(PIN), { choices: { pinEntity: 'flag' } });

  expect(plan.records).toMatchObject({
    find: [],
    flag: [{ payload: { note: 'Groat', flagNumber: 1 } }],
  });
});

test('reads out-of-range pause markers as a pause', async () => {
  const points = [52, 100, 200, 52.0001].map(
    (lat, index) => `<trkpt lat="${lat}" lon="1"><time>2021-05-14T10:0${index}:00Z</time></trkpt>`,
  );

  const entries = await buildFirstEntries(
    `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );

  expect(entries.map(({ type }) => type)).toEqual(['fix', 'pause', 'resume', 'fix']);
});

test.each([null, 'soon', '1970-01-01T00:00:00Z', '2001-09-28T10:00:02Z'])(
  'interpolates the time %s between two usable times',
  async (time) => {
    const entries = await buildFirstEntries(
      `<gpx>${buildTrack(['2021-05-14T10:00:00Z', time, '2021-05-14T10:00:04'])}</gpx>`,
    );

    expect(entries[1].recordedAtMs).toBe(Date.parse('2021-05-14T10:00:02Z'));
  },
);

test.each([null, '1901-12-13T20:45:52Z', '2021-05-14T10:00:00Z'])(
  'asks for a date when every time is %s',
  async (time) => {
    const plan = await planContents(`<gpx>${buildTrack([time, time, time])}</gpx>`);

    expect(plan.undatedHunts).toMatchObject([{ name: 'Top Field', date: null }]);
  },
);

test('starts an untimed track on the chosen date, and says that its times are estimated', async () => {
  const gpx = `<gpx>${buildTrack([null, null])}</gpx>`;
  const [{ importKey }] = (await planContents(gpx)).undatedHunts;

  const plan = await planContents(gpx, { choices: { huntDates: { [importKey]: '2019-09-21' } } });

  expect(listRecords(plan, 'hunt')).toMatchObject([
    { startedAt: '2019-09-21T09:00:00.000Z', notes: 'Estimated.' },
  ]);
});

test('keeps the length of a path with distant vertices', async () => {
  const entries = await buildFirstEntries(
    buildKml('<LineString><coordinates>-1,52 -1,52.002</coordinates></LineString>'),
  );

  expect(analyzeTrack(entries).figures.distanceM).toBeCloseTo(222, -1);
});

test('keeps the length of a track with one point a minute', async () => {
  const points = [0, 1, 2, 3, 4].map(
    (index) =>
      `<trkpt lat="${52 + index * 0.0005}" lon="-1"><time>2021-05-14T10:0${index}:00Z</time></trkpt>`,
  );

  const entries = await buildFirstEntries(
    `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );

  expect(analyzeTrack(entries).figures.distanceM).toBeCloseTo(222, -1);
});

test('splits a log of several days into hunts', async () => {
  const times = ['14T10:00', '14T10:01', '21T09:00', '21T09:01'].map(
    (time) => `2021-05-${time}:00Z`,
  );

  const plan = await planContents(`<gpx>${buildTrack(times)}</gpx>`);

  expect(listRecords(plan, 'hunt')).toMatchObject([
    { endedAt: '2021-05-14T10:01:00.000Z' },
    { startedAt: '2021-05-21T09:00:00.000Z' },
  ]);
});

test('joins the tracks of one placemark into one hunt', async () => {
  const plan = await planContents(
    buildKml(`<gx:MultiTrack>${buildKmlTrack(10)}${buildKmlTrack(30)}</gx:MultiTrack>`),
  );

  expect(listRecords(plan, 'hunt')).toMatchObject([
    { startedAt: '2021-05-14T10:10:00.000Z', endedAt: '2021-05-14T10:30:05.000Z' },
  ]);
});

test('reads the HTML description and the data of a pin as plain notes', async () => {
  const description =
    '<description><![CDATA[<b>Bent</b> &amp; clipped<br>By the gate]]></description>';
  const data = '<ExtendedData><Data name="Depth"><value>6 in</value></Data></ExtendedData>';

  const [find] = await planFinds(buildKml(description + data + PIN));

  expect(find.notes).toBe('Bent & clipped\nBy the gate\nDepth: 6 in\nNo date.');
});

test('does not date a pin by the imagery of its viewpoint', async () => {
  const viewpoint = '<LookAt><gx:TimeStamp><when>2009-06-01</when></gx:TimeStamp></LookAt>';

  expect((await planContents(buildKml(viewpoint + PIN))).undatedFinds.count).toBe(1);
});

test('reads the KML file in a KMZ', async () => {
  const kmz = zipSync({ 'files/icon.png': new Uint8Array(9), 'doc.kml': strToU8(buildKml(PIN)) });

  expect(await planFinds(kmz)).toMatchObject([{ title: 'Groat', lat: 52, lon: -1 }]);
});

test('simplifies a polygon with more vertices than a boundary allows', async () => {
  const angles = Array.from({ length: 1000 }, (_, index) => (index * Math.PI) / 500);
  const ring = angles.map((angle) => `${-1 + Math.cos(angle) / 500},${52 + Math.sin(angle) / 500}`);

  const [site] = listRecords(await planContents(buildKml(buildPolygon(ring.join(' ')))), 'site');

  expect(getBoundaryVertices(site.boundary).length).toSatisfy(
    (count) => count > 50 && count <= 200,
  );
});

test.each([
  ['invalidPosition', '<Point><coordinates>180,100</coordinates></Point>'],
  [
    'trackMarker',
    `<styleUrl>#start</styleUrl><TimeStamp><when>2021-05-14</when></TimeStamp>${PIN}`,
  ],
  ['selfCrossing', buildPolygon('-1,52 -0.99,52.01 -0.99,52 -1,52.01')],
  ['tooFewPoints', '<LineString><coordinates>-1,52</coordinates></LineString>'],
  ['trackTooLong', '<LineString><coordinates>-1,52 -1,54</coordinates></LineString>'],
])('skips a placemark for the reason %s', async (reason, placemark) => {
  expect((await planContents(buildKml(placemark))).skippedItems).toMatchObject([{ reason }]);
});

describe('a zip of several files', () => {
  const buildDayGpx = (day, endTime = '11:00') =>
    `<gpx><wpt lat="52" lon="-1"/>${buildTrack([`2021-05-${day}T10:00:00Z`, `2021-05-${day}T${endTime}:00Z`])}</gpx>`;

  function planZip(textsByPath) {
    const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
    return planContents(zipSync(Object.fromEntries(entries)));
  }

  test('gives the track of each file, and a waypoint that they share once', async () => {
    const { records } = await planZip({ 'a.gpx': buildDayGpx(14), 'May/b.GPX': buildDayGpx(15) });

    expect([records.hunt.length, records.find.length]).toEqual([2, 1]);
  });

  test('gives one hunt for two logs of one outing', async () => {
    const plan = await planZip({
      'a.gpx': buildDayGpx(14),
      'b.gpx': buildDayGpx(14, '10:58').replace('10:00', '10:01'),
    });

    expect(plan.records.hunt).toHaveLength(1);
  });

  test.each([
    ['b.gpx', '<gpx><trk', 'unreadableFile'],
    ['finds.csv', 'Item\nGroat', 'separateFile'],
  ])('names %s as skipped', async (name, text, reason) => {
    const plan = await planZip({ 'a.gpx': buildDayGpx(14), [name]: text });

    expect(plan.skippedItems).toEqual([{ name, reason }]);
  });
});
