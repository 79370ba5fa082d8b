import fc from 'fast-check';
import { expect, test } from 'vitest';

import { analyzeTrack } from '../analyzeTrack';
import { createTrackAnalyzer } from '../trackAnalyzer';
import { buildEntries, buildWalk } from './trackFixtures';

const coordinateArbitrary = fc.constantFrom(0, 1, 3, 20, 45, 900);
const entriesArbitrary = fc
  .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 2, maxLength: 8 })
  .map((points) => buildEntries(points.map((point, index) => [index * 150, ...point])));

function createAnalyzerWith(entries) {
  const analyzer = createTrackAnalyzer();
  analyzer.addEntries(entries);
  return analyzer;
}

test('gives the same result fix by fix as for the whole file', () => {
  const property = fc.property(entriesArbitrary, (entries) => {
    const analyzer = createTrackAnalyzer();

    const liveResults = entries.map((entry) => {
      analyzer.addEntries([entry]);
      const heatmapCells = analyzer.getHeatmapChunks().flatMap(({ cells }) => cells);
      return { figures: analyzer.getFigures(), heatmapCells };
    });

    expect(analyzeTrack(entries)).toMatchObject(liveResults.at(-1));
  });

  fc.assert(property, { seed: 1, numRuns: 5 });
});

test('keeps the reference of a full trail chunk', () => {
  const analyzer = createAnalyzerWith(buildWalk(0, 1200));
  const [firstChunk] = analyzer.getTrailChunks();

  analyzer.addEntries(buildWalk(1203, 1260));

  expect(analyzer.getTrailChunks()[0]).toBe(firstChunk);
});

test('starts a trail chunk where the previous one ends', () => {
  const [firstChunk, secondChunk] = createAnalyzerWith(buildWalk(0, 1200)).getTrailChunks();

  expect(secondChunk.segments[0][0]).toBe(firstChunk.segments[0][199]);
});

test('keeps the reference of a heatmap chunk that the track has left', () => {
  const analyzer = createAnalyzerWith(buildWalk(0, 1200));
  const [firstChunk] = analyzer.getHeatmapChunks();

  analyzer.addEntries(buildWalk(1203, 1260));

  expect(analyzer.getHeatmapChunks()[0]).toBe(firstChunk);
});
