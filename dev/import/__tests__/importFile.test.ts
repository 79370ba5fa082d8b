import { expect, test } from 'vitest';

import { buildPickedFile } from '../../fakes/FakeFilePicker';
import { importFile } from '../importFile';

function importText(text) {
  return importFile(buildPickedFile('file', text), Date.UTC(2027, 0, 2));
}

test('reports tracks, finds and boundaries, with null for a missing value', async () => {
  const kml = `<kml><Placemark><name>Groat</name><MultiGeometry>
    <Point><coordinates>-1,52</coordinates></Point>
    <LineString><coordinates>-1,52 -1,100 -1,52.001</coordinates></LineString>
    <LinearRing><coordinates>-1,52 -1,52.001 -1.001,52 -1,52</coordinates></LinearRing>
  </MultiGeometry></Placemark></kml>`;

  expect(await importText(kml)).toEqual({
    tracks: [{ pointCount: 2 }],
    finds: [{ title: 'Groat', foundDate: null, lat: 52, lon: -1, depthCm: null }],
    boundaries: [{ vertexCount: 3 }],
    errors: [],
  });
});

test('reports an ambiguous date as a question, and does not guess it', async () => {
  expect(await importText('Item,Date\nGroat,03/04/2019')).toMatchObject({
    finds: [{ foundDate: null }],
    errors: [expect.stringContaining('Which day is 03/04/2019?')],
  });
});
