import { expect, test } from 'vitest';

import { getDurationParts } from '../huntDuration';

function buildHunt(durationSeconds, figures) {
  const endedAt = new Date(durationSeconds * 1000).toISOString();
  return { startedAt: new Date(0).toISOString(), endedAt, pausedSeconds: 0, ...figures };
}

test('rounds the parts to minutes that add up to the total', () => {
  const hunt = buildHunt(650, { activeSeconds: 290, idleSeconds: 230 });

  expect(getDurationParts(hunt)).toEqual({
    totalSeconds: 600,
    activeSeconds: 300,
    idleSeconds: 240,
    unrecordedSeconds: 60,
  });
});

test('never rounds a part above the total', () => {
  const hunt = buildHunt(115, { activeSeconds: 115, idleSeconds: 0 });

  expect(getDurationParts(hunt)).toMatchObject({ totalSeconds: 60, activeSeconds: 60 });
});

test('keeps the seconds of a hunt under a minute', () => {
  const hunt = buildHunt(50, { activeSeconds: 47, idleSeconds: 0 });

  expect(getDurationParts(hunt)).toMatchObject({ activeSeconds: 47, unrecordedSeconds: 3 });
});
