import { describe, expect, test } from 'vitest';

import { buildPermissionPayload } from '../../../../core/permissions/__tests__/permissionFixtures';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import {
  disconnectPhone,
  dropConnections,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

function getPermission({ account }, id) {
  return account.stores.permission.getState().getById(id);
}

function getUnannouncedIds({ account }) {
  return account.permissionService.answerStore.getState().unannouncedAnswers.map(({ id }) => id);
}

async function createDraft(phone, overrides = {}) {
  const service = phone.account.permissionService;
  const { id } = await service.createDraft(buildPermissionPayload(overrides));
  return { phone, service, id };
}

async function createRequest() {
  const draft = await createDraft(await signInPhone());
  const shareUrl = await draft.service.requestPermission(draft.id);
  const body = new URLSearchParams({ answer: 'granted', signatureName: 'Farm Office' });
  return { ...draft, shareUrl, approveRequest: () => fetch(shareUrl, { method: 'POST', body }) };
}

describe('a draft', () => {
  test('is saved offline while incomplete, and survives a relaunch', async () => {
    const { phone, id } = await createDraft(await createTestApp(), {
      siteName: ' Home Close ',
      boundary: null,
    });

    const restartedPhone = await restartTestApp(phone);

    expect(getPermission(restartedPhone, id)).toMatchObject({
      status: 'draft',
      siteName: 'Home Close',
    });
  });

  test('stays a draft when it is requested offline', async () => {
    const { phone, service, id } = await createDraft(await createTestApp());

    await expect(service.requestPermission(id)).rejects.toMatchObject({ code: 'offline' });

    expect(getPermission(phone, id).status).toBe('draft');
  });
});

describe('a request', () => {
  test('shows the landowner an edit made just before it', async () => {
    const { service, id } = await createDraft(await signInPhone());
    await service.updateDraft(id, buildPermissionPayload({ siteName: 'Home Close' }));

    const page = await fetch(await service.requestPermission(id));

    expect(await page.text()).toContain('Home Close');
  });

  test('can no longer be edited', async () => {
    const { service, id } = await createRequest();

    await expect(service.updateDraft(id, { siteName: 'Home Close' })).rejects.toThrow(
      'status is requested, expected draft',
    );
  });

  test('is replaced by a draft on both phones, and its link closes', async () => {
    const { phone, service, id, shareUrl } = await createRequest();

    const draft = await service.replaceRequest(id);
    await syncPhones(phone);

    const otherPhone = await signInPhone(phone.email);
    expect((await fetch(shareUrl)).status).toBe(410);
    expect(getPermission(otherPhone, id).status).toBe('revoked');
    expect(getPermission(otherPhone, draft.id)).toMatchObject({
      status: 'draft',
      siteName: 'Long Meadow',
    });
  });

  test('passes its site to the draft that replaces it', async () => {
    const { phone, service, id } = await createRequest();
    const { siteService } = phone.account;
    const site = await siteService.findOrCreateSite('Long Meadow');
    await siteService.linkPermission(site.id, getPermission(phone, id), null);

    const draft = await service.replaceRequest(id);

    expect(siteService.getSite(site.id).permissionId).toBe(draft.id);
  });

  test('is not replaced once it is approved', async () => {
    const { phone, service, id, approveRequest } = await createRequest();
    await approveRequest();
    await syncPhones(phone);

    await expect(service.replaceRequest(id)).rejects.toThrow('status is granted');
  });

  test('can be repeated after its response was lost', async () => {
    const { phone, service, id } = await createDraft(await signInPhone());
    phone.adapters.apiClient.afterResponse = dropConnections('/permissions');
    await expect(service.requestPermission(id)).rejects.toThrow();
    phone.adapters.apiClient.afterResponse = () => undefined;

    const page = await fetch(await service.requestPermission(id));

    expect(page.status).toBe(200);
  });
});

test.each(['revokePermission', 'deletePermission'])(
  '%s offline closes the link at the next sync',
  async (method) => {
    const { phone, service, id, shareUrl } = await createRequest();
    await disconnectPhone(phone);
    await service[method](id);
    const pageBeforeSync = await fetch(shareUrl);

    await reconnectPhone(phone);

    expect([pageBeforeSync.status, (await fetch(shareUrl)).status]).toEqual([200, 410]);
  },
);

test('an offline revocation reaches a phone that already has a later approval', async () => {
  const { phone, service, id, approveRequest } = await createRequest();
  await disconnectPhone(phone);
  await service.revokePermission(id);
  await approveRequest();
  const otherPhone = await signInPhone(phone.email);

  await reconnectPhone(phone);
  await syncPhones(otherPhone);

  expect(getPermission(otherPhone, id).status).toBe('revoked');
});

describe('a copy', () => {
  test('is a draft with the terms and without the answer', async () => {
    const { phone, service, id, approveRequest } = await createRequest();
    await approveRequest();
    await syncPhones(phone);

    expect(await service.copyPermission(id)).toMatchObject({
      status: 'draft',
      siteName: 'Long Meadow',
      validTo: '2099-09-30',
      shareToken: null,
      signatureName: null,
    });
  });

  test('drops dates that have passed', async () => {
    const { service, id } = await createDraft(await createTestApp(), {
      validFrom: '2026-01-01',
      validTo: '2026-06-30',
    });

    // Today is 1 or 2 January, depending on the time zone of the test process.
    expect(await service.copyPermission(id)).toMatchObject({
      validFrom: expect.stringMatching(/^2027-01-0[12]$/),
      validTo: null,
    });
  });
});

describe('an answer', () => {
  test('is unannounced at the next launch of a closed app', async () => {
    const { phone, id, approveRequest } = await createRequest();
    await approveRequest();

    expect(getUnannouncedIds(await restartPhone(phone))).toEqual([id]);
  });

  test('stays unannounced when the app is killed after the sync', async () => {
    const { phone, id, approveRequest } = await createRequest();
    await approveRequest();
    await syncPhones(phone);
    await disconnectPhone(phone);

    expect(getUnannouncedIds(await restartPhone(phone))).toEqual([id]);
  });

  test('is announced once, also after a relaunch', async () => {
    const { phone, service, id, approveRequest } = await createRequest();
    await approveRequest();
    await syncPhones(phone);

    await service.markAnswerAnnounced(id);

    expect(getUnannouncedIds(phone)).toEqual([]);
    expect(getUnannouncedIds(await restartPhone(phone))).toEqual([]);
  });

  test('is restored to a new phone without an announcement', async () => {
    const { phone, id, approveRequest } = await createRequest();
    await approveRequest();

    const newPhone = await signInPhone(phone.email);

    expect(getPermission(newPhone, id).status).toBe('granted');
    expect(getUnannouncedIds(newPhone)).toEqual([]);
  });
});
