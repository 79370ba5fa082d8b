import { IMPORTED_ENTITIES } from '@furrow/core/import';

import { buildPickedFile } from '../../../../dev/fakes/FakeFilePicker';
import { createFindWithPhoto } from '../../../test-utils/exportedArchive';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { FIELD_ORIGIN, walkNorth } from '../../../test-utils/walking';

export const PHOTO_CONTENTS = '\xff\xd8\xff\xe0 groat';

export async function importContents({ account }, contents, options = {}) {
  const source = await account.importService.readFile(buildPickedFile('finds', contents));
  const plan = await account.importService.planImport(source, {});
  await account.importService.saveImport({ fileName: 'finds', source, plan }, options);
  return plan.importId;
}

export function listRecords({ account }, entity) {
  return account.stores[entity].getState().getAll();
}

export function countRecords(app) {
  return IMPORTED_ENTITIES.flatMap((entity) => listRecords(app, entity)).length;
}

/** A walk of 100 m on each of `days` in May 2021, with a waypoint during the first. */
export function buildGpx(days = [14]) {
  const tracks = days.map((day) => {
    const points = Array.from({ length: 31 }, (_, index) => {
      const time = new Date(Date.UTC(2021, 4, day, 10, 0, index * 5)).toISOString();
      return `<trkpt lat="${52 + index * 3e-5}" lon="-1"><time>${time}</time></trkpt>`;
    });
    return `<trk><trkseg>${points.join('')}</trkseg></trk>`;
  });
  const waypoint = `<wpt lat="52.0003" lon="-1"><time>2021-05-${days[0]}T10:01:00Z</time></wpt>`;
  return `<gpx>${waypoint}${tracks.join('')}</gpx>`;
}

/** Creates one linked record of each entity, with a track and a photo. */
export async function recordOuting(app) {
  const { recordingService, repository, flagService } = app.account;
  const { id: permissionId, boundary } = await insertPermission(app, GRANTED);
  const { id: siteId } = await app.account.siteService.findOrCreateSite('Long Meadow', {
    boundary,
    permissionId,
  });
  const { id: huntId } = await recordingService.startHunt({
    siteId,
    siteName: 'Long Meadow',
    permissionId,
  });
  await walkNorth(app, { distanceM: 40 });
  await flagService.createFlag(huntId, { ...FIELD_ORIGIN, accuracyM: 4 });
  await createFindWithPhoto(app, PHOTO_CONTENTS, { huntId, siteId, findNumber: 214 });
  await recordingService.endHunt();
  await repository.updateRecord('hunt', huntId, { notes: 'Wet' });
}

export async function exportZip({ account, adapters }, includesImages = true) {
  const { archive } = await account.exportService.exportData({ includesImages });
  return Buffer.concat(adapters.fileStore.temporaryChunksByUri.get(archive.file.uri));
}
