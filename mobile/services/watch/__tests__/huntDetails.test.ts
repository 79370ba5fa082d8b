import { describe, expect, test } from 'vitest';

import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { createLinkedDevices, NO_WATCH_FIX } from '../../../test-utils/linkedDevices';
import { runOnWatch, walkWithWatch } from '../../../test-utils/watchHunts';

describe('the site of a hunt from the watch', () => {
  async function createDevicesAtSite() {
    const devices = await createLinkedDevices();
    const { boundary } = await insertPermission(devices, GRANTED);
    const site = await devices.account.siteService.createSite('Top Field', { boundary });
    return { devices, site };
  }

  test('applies to a find from before the first fix', async () => {
    const { devices, site } = await createDevicesAtSite();
    await runOnWatch(devices, 'startHunt');
    await devices.logItem('find', NO_WATCH_FIX);

    await walkWithWatch(devices, { distanceM: 70 });

    expect(devices.getRecords('find')).toMatchObject([{ siteId: site.id }]);
  });

  test("applies to the items of the phone's hunt that it joins", async () => {
    const { devices, site } = await createDevicesAtSite();
    await devices.setLinkStatus('outOfRange');
    const { id: huntId } = await devices.startHunt();
    await devices.account.findService.logTrash({ huntId });
    await runOnWatch(devices, 'startHunt');
    await walkWithWatch(devices, { distanceM: 70 });
    devices.phoneProcess.kill();
    await devices.setLinkStatus('linked');

    await devices.launchPhone();

    expect(devices.getRecords('find')).toMatchObject([{ huntId, siteId: site.id }]);
  });
});

test.each(['linked', 'outOfRange'])(
  'gives the last detector to a hunt that the watch records while %s',
  async (status) => {
    const devices = await createLinkedDevices();
    await devices.startHunt({ detectorDescription: 'Deus II' });
    await devices.endHunt();
    await devices.advanceBy(600_000);
    await devices.setLinkStatus(status);

    await runOnWatch(devices, 'startHunt');
    await walkWithWatch(devices, { distanceM: 10 });
    await runOnWatch(devices, 'endHunt');
    await devices.setLinkStatus('linked');

    const descriptions = devices.getRecords('hunt').map((hunt) => hunt.detectorDescription);
    expect(descriptions).toEqual(['Deus II', 'Deus II']);
  },
);
