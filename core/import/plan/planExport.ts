import { v5 as createUuidV5, version as getUuidVersion } from 'uuid';

import { getPhotoKey, getTrackKey, UNREQUESTED_FIELDS, type Payload } from '../../records';
import type { ExportedRecord, FurrowExport } from '../archive/readExport';
import { visitInChunks, type ReportProgress } from '../progress';
import {
  createEmptyPlan,
  IMPORTED_ENTITIES,
  type ImportedEntity,
  type ImportPlan,
  type PlanContext,
  type PlannedFile,
} from './importPlan';

type PermissionPayload = Payload<'permission'>;

/** Only the server can write a request or an answer. */
const IMPORTED_STATUSES = {
  draft: 'draft',
  requested: 'draft',
  granted: 'granted',
  declined: 'revoked',
  revoked: 'revoked',
} as const;

/** A signed agreement becomes the record of a written one. */
function removeSignature(permission: PermissionPayload): PermissionPayload {
  const isSigned = permission.agreementType === 'signed' || permission.answer === 'granted';
  return {
    ...permission,
    ...UNREQUESTED_FIELDS,
    status: IMPORTED_STATUSES[permission.status],
    agreementType: isSigned ? 'paper' : permission.agreementType,
  };
}

/** An imported photo has a version 5 UUID, and a photo from the user a random one. */
export function isImportedPhotoKey(photoKey: string): boolean {
  return getUuidVersion(photoKey.slice('photo-'.length, -'.jpg'.length)) === 5;
}

function getImportKey({ id, payload }: ExportedRecord<ImportedEntity>): string {
  return payload.importKey ?? id;
}

/** Maps the id of each exported record that the account has to its id there. */
function matchExistingIds({ records }: FurrowExport, context: PlanContext): Map<string, string> {
  const existingIds = new Map<string, string>();
  for (const entity of IMPORTED_ENTITIES) {
    const liveIdsByKey = new Map<string, string>();
    for (const { id, importKey } of context.records[entity]) {
      liveIdsByKey.set(id, id).set(importKey ?? id, id);
    }
    for (const record of records[entity]) {
      const liveId = liveIdsByKey.get(record.id) ?? liveIdsByKey.get(getImportKey(record));
      if (liveId) existingIds.set(`${entity}/${record.id}`, liveId);
    }
  }
  return existingIds;
}

/** Gives every record a new id and new media keys, because a tombstone is final. */
export async function planExport(
  furrowExport: FurrowExport,
  context: PlanContext,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { importId, deviceId } = context;
  const plan = { ...createEmptyPlan(importId), skippedItems: furrowExport.skippedItems };
  const existingIds = matchExistingIds(furrowExport, context);
  const ids = new Map(existingIds);
  const liveOwners = [...context.records.find, ...context.records.permission];
  const knownPhotoKeys = new Set(
    liveOwners.flatMap((owner) => [...owner.photoKeys, ...owner.removedPhotoKeys]),
  );

  function assignId(kind: ImportedEntity | 'group', sourceId: string): string {
    const id = ids.get(`${kind}/${sourceId}`) ?? context.createUuid();
    ids.set(`${kind}/${sourceId}`, id);
    return id;
  }

  function mapId(entity: ImportedEntity, sourceId: string | null): string | null {
    return ids.get(`${entity}/${sourceId}`) ?? null;
  }

  /** The keys derive from `recordId`, so that a later part of the export adds only other photos. */
  function planPhotos(recordId: string, sourceKeys: readonly string[]): PlannedFile[] {
    return sourceKeys.flatMap((sourceKey) => {
      const archivePath = furrowExport.pathsByMediaKey.get(sourceKey);
      if (!archivePath) return [];
      const mediaKey = getPhotoKey(createUuidV5(sourceKey, recordId));
      return knownPhotoKeys.has(mediaKey) || knownPhotoKeys.has(sourceKey)
        ? []
        : { mediaKey, archivePath };
    });
  }

  function visitNewRecords<E extends ImportedEntity>(
    entity: E,
    addRecord: (id: string, payload: Payload<E>, files: PlannedFile[]) => void,
  ): Promise<void> {
    const records: ExportedRecord<E>[] = furrowExport.records[entity];
    return visitInChunks(records, 50, reportProgress, (record) => {
      const id = assignId(entity, record.id);
      const source: Payload<ImportedEntity> = record.payload;
      const files = 'photoKeys' in source ? planPhotos(id, source.photoKeys) : [];
      if (!existingIds.has(`${entity}/${record.id}`)) {
        const photoKeys = files.map(({ mediaKey }) => mediaKey);
        const photos = 'photoKeys' in source && { photoKeys, removedPhotoKeys: [] };
        addRecord(
          id,
          { ...record.payload, ...photos, importId, importKey: getImportKey(record) },
          files,
        );
      } else if (files.length === 0) plan.repeatCount += 1;
      else
        plan.photoAdditions.push({ entity: entity === 'find' ? 'find' : 'permission', id, files });
    });
  }

  await visitNewRecords('permission', (id, source, files) => {
    plan.records.permission.push({
      entity: 'permission',
      id,
      files,
      payload: removeSignature(source),
    });
  });
  for (const { id } of furrowExport.records.site) assignId('site', id);
  await visitNewRecords('site', (id, source) => {
    const permissionId = mapId('permission', source.permissionId);
    const payload = { ...source, permissionId, mergedIntoId: mapId('site', source.mergedIntoId) };
    plan.records.site.push({ entity: 'site', id, payload });
  });
  await visitNewRecords('hunt', (id, source) => {
    const trackKey = getTrackKey(id);
    const archivePath = furrowExport.pathsByMediaKey.get(source.trackKey);
    if (!archivePath) plan.warnings.push({ name: source.siteName ?? '', reason: 'missingTrack' });
    const links = {
      siteId: mapId('site', source.siteId),
      permissionId: mapId('permission', source.permissionId),
    };
    const payload = { ...source, ...links, trackKey, recordingDeviceId: deviceId };
    const files = archivePath ? [{ mediaKey: trackKey, archivePath }] : [];
    plan.records.hunt.push({ entity: 'hunt', id, payload, files });
  });
  await visitNewRecords('find', (id, source, files) => {
    const groupId = source.groupId && assignId('group', source.groupId);
    const payload = {
      ...source,
      huntId: mapId('hunt', source.huntId),
      siteId: mapId('site', source.siteId),
      groupId,
    };
    const label = { name: source.title };
    plan.records.find.push({
      entity: 'find',
      id,
      payload,
      files,
      label,
      needsNumber: false,
      isDated: true,
    });
  });
  await visitNewRecords('flag', (id, source) => {
    const payload = {
      ...source,
      huntId: mapId('hunt', source.huntId),
      siteId: mapId('site', source.siteId),
    };
    plan.records.flag.push({ entity: 'flag', id, payload });
  });
  return plan;
}
