import { expect, test } from 'vitest';

import { buildFix, createRecordingApp } from '../../../test-utils/walking';

test.each([
  ['trims a note', '  Deep signal\n', 'Deep signal'],
  ['stores a blank note as none', '  ', null],
])('%s', async (_description, note, expectedNote) => {
  const app = await createRecordingApp();
  const flag = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));

  const updatedFlag = await app.account.flagService.updateFlagNote(flag.id, note);

  expect(updatedFlag.note).toBe(expectedNote);
});
