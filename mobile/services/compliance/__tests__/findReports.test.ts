import { setImmediate as flushPromises } from 'node:timers/promises';

import { MS_PER_DAY } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createAppWithRules, SILVER_HOOK } from '../../../test-utils/complianceRules';
import { restartTestApp } from '../../../test-utils/createTestApp';
import { exportAndOpen } from '../../../test-utils/exportedArchive';
import { getFinds } from '../../../test-utils/findDrafts';
import { setProState } from '../../../test-utils/setProState';

function createFind({ account }, fields) {
  return account.findService.createFind(buildFindInput(fields));
}

async function getReportOfNewFind(app, fields) {
  return app.account.complianceService.getReport(await createFind(app, fields));
}

async function collectNotifications({ adapters }, dayCount = 30) {
  await flushPromises();
  adapters.clock.advanceBy(dayCount * MS_PER_DAY);
  return adapters.notifier.store.getState().shownNotifications;
}

describe('getReport', () => {
  test('gives likely treasure until the end of the 14th local day after the find', async () => {
    const app = await createAppWithRules();
    app.adapters.clock.utcOffsetMinutes = 60;

    expect(await getReportOfNewFind(app, SILVER_HOOK)).toMatchObject({
      status: 'to_report',
      treasureReason: 'preciousObject',
      deadlineMs: Date.parse('2027-01-16T23:59:59.999+01:00'),
    });
  });

  test('gives an Irish find 72 hours', async () => {
    const app = await createAppWithRules({ region: 'ireland' });

    expect(await getReportOfNewFind(app, SILVER_HOOK)).toMatchObject({
      treasureReason: null,
      deadlineMs: Date.parse('2027-01-05T09:00:00Z'),
    });
  });

  test('counts the coins of one hole together', async () => {
    const app = await createAppWithRules();
    const penny = { material: 'silver', estAge: 'Edward I' };
    const first = await createFind(app, penny);

    await createFind(app, { ...penny, groupId: first.id });

    expect(getFinds(app).map(app.account.complianceService.getReport)).toMatchObject([
      { treasureReason: 'preciousCoins' },
      { treasureReason: 'preciousCoins' },
    ]);
  });

  test('tracks a find that passes no test only at the request of the user', async () => {
    const app = await createAppWithRules();
    const figurine = { category: 'relic', material: 'copper_alloy', estAge: 'Roman' };

    expect(await getReportOfNewFind(app, figurine)).toBeNull();
    expect(await getReportOfNewFind(app, { ...figurine, reportStatus: 'to_report' })).toMatchObject(
      {
        period: { count: 14, unit: 'day' },
      },
    );
  });
});

describe('a change of region', () => {
  test('leaves the exported result of an earlier find unchanged', async () => {
    const app = await createAppWithRules();
    await createFind(app, { ...SILVER_HOOK, estAge: '1700' });

    await app.account.complianceService.setCurrentRegion('norway');

    expect(await (await exportAndOpen(app)).readCsv()).toMatchObject([
      { region: 'england-wales', possibly_reportable: 'yes', report_status: 'to_report' },
    ]);
  });

  test.each(['england-wales', null])(
    'keeps the result of a coin logged with the region %s',
    async (region) => {
      const app = await createAppWithRules({ region });
      const { checkFind, setCurrentRegion } = app.account.complianceService;
      await createFind(app, { estAge: '1700' });
      await setCurrentRegion('england-wales');

      await setCurrentRegion('norway');

      expect(checkFind(getFinds(app)[0]).status).toBe('possibly_reportable');
    },
  );
});

describe('reminders', () => {
  test('come on the next morning, three days before the last day, and on the last day', async () => {
    const app = await createAppWithRules();
    const find = await createFind(app, SILVER_HOOK);

    expect(await collectNotifications(app)).toMatchObject(
      ['03', '13', '16'].map((day) => ({
        atMs: Date.parse(`2027-01-${day}T09:00:00Z`),
        body: 'Report No. 1 by Sat 16 Jan.',
        route: `/find/${find.id}`,
      })),
    );
  });

  test('are shared by the finds of one day', async () => {
    const app = await createAppWithRules();
    await createFind(app, SILVER_HOOK);
    await createFind(app, SILVER_HOOK);

    expect(await collectNotifications(app, 1)).toMatchObject([
      { title: 'You have 2 finds to report' },
    ]);
  });

  test.each([
    [
      'is reported',
      ({ findService }, id) => findService.updateFind(id, { reportStatus: 'reported' }),
    ],
    [
      'proves to be lead',
      ({ findService }, id) => findService.updateFind(id, { material: 'lead' }),
    ],
    ['is deleted', ({ findService }, id) => findService.deleteFind(id)],
    ["'s account is closed", (account) => account.closeAccount()],
  ])('stop when the find %s', async (_name, change) => {
    const app = await createAppWithRules();
    const find = await createFind(app, SILVER_HOOK);
    await flushPromises();

    await change(app.account, find.id);

    expect(await collectNotifications(app)).toEqual([]);
  });

  test('of an earlier launch stop at sign-out, also after Pro has expired', async () => {
    const firstLaunch = await createAppWithRules();
    await createFind(firstLaunch, SILVER_HOOK);
    await flushPromises();
    await setProState(firstLaunch, 'free');
    const app = await restartTestApp(firstLaunch);

    await app.services.sessionService.endSession();

    expect(await collectNotifications(app)).toEqual([]);
  });

  test.each([null, 'to_report'])(
    'skip an imported find with the status %s',
    async (reportStatus) => {
      const app = await createAppWithRules();
      await createFind(app, { ...SILVER_HOOK, reportStatus, importId: crypto.randomUUID() });

      expect(await collectNotifications(app)).toEqual([]);
    },
  );
});
