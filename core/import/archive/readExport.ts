import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';

import {
  FIND_DEFAULTS,
  findPayloadSchema,
  FLAG_DEFAULTS,
  flagPayloadSchema,
  getTrackKey,
  HUNT_DEFAULTS,
  huntPayloadSchema,
  PERMISSION_DEFAULTS,
  permissionPayloadSchema,
  SITE_DEFAULTS,
  sitePayloadSchema,
  type Payload,
} from '../../records';
import {
  deriveFormat2Fields,
  format1FindSchema,
  format1FlagSchema,
  format1HuntSchema,
  format1PermissionSchema,
  parseJson,
} from '../../storage';
import { decodeText } from '../decodeText';
import { ImportError } from '../importError';
import type { ImportProblems } from '../importProblem';
import type { ImportedEntity } from '../plan/importPlan';
import { scaleProgress, visitInChunks, type ReportProgress } from '../progress';
import type { ZipArchive } from './openZip';

const LATEST_FORMAT_VERSION = 2;

const rawRecordsSchema = z.array(z.looseObject({ id: z.string() })).default([]);
const exportSchema = z.object({
  formatVersion: z.int().positive(),
  records: z.object({
    permission: rawRecordsSchema,
    site: rawRecordsSchema,
    hunt: rawRecordsSchema,
    find: rawRecordsSchema,
    flag: rawRecordsSchema,
    overlay: rawRecordsSchema,
  }),
  mediaPaths: z.record(z.string(), z.string()),
});
type RawRecords = z.infer<typeof exportSchema>['records'];

export interface ExportedRecord<E extends ImportedEntity> {
  id: string;
  payload: Payload<E>;
}

export interface FurrowExport extends Pick<ImportProblems, 'skippedItems'> {
  archive: ZipArchive;
  records: { [E in ImportedEntity]: ExportedRecord<E>[] };
  /** Only of the files that `archive` holds. */
  pathsByMediaKey: ReadonlyMap<string, string>;
}

/** Derives what the migration of a phone derives. The other new fields take their defaults. */
function convertFormat1(records: RawRecords): RawRecords {
  function parseAll<T>(entity: keyof RawRecords, schema: z.ZodType<T>): T[] {
    return records[entity].flatMap((record) => schema.safeParse(record).data ?? []);
  }

  function addFields(entity: keyof RawRecords, fields: { id: string }[]): RawRecords['find'] {
    const fieldsById = new Map(fields.map((recordFields) => [recordFields.id, recordFields]));
    return records[entity].map((record) => ({ ...record, ...fieldsById.get(record.id) }));
  }

  const { sites, hunts, finds, flags } = deriveFormat2Fields({
    userId: NIL_UUID,
    region: null,
    hunts: parseAll('hunt', format1HuntSchema),
    finds: parseAll('find', format1FindSchema),
    flags: parseAll('flag', format1FlagSchema),
    permissions: parseAll('permission', format1PermissionSchema),
  });
  return {
    ...records,
    site: sites.map((site) => ({ ...site })),
    hunt: addFields('hunt', hunts).map((hunt) => ({ ...hunt, trackKey: getTrackKey(hunt.id) })),
    find: addFields('find', finds),
    flag: addFields('flag', flags),
  };
}

function getRecordName({ title, name, siteName }: Record<string, unknown>): string {
  return [title, name, siteName].find((value) => typeof value === 'string') ?? '';
}

/** `recordsPath` has a directory when the export was unzipped and zipped again. */
export async function readExport(
  archive: ZipArchive,
  recordsPath: string,
  reportProgress: ReportProgress,
): Promise<FurrowExport> {
  const bytes = await archive.readEntry(recordsPath, scaleProgress(reportProgress, 0, 0.3));
  const json = parseJson(decodeText(bytes), exportSchema);
  if (!json) throw new ImportError('invalidArchive', `${recordsPath} does not match exportSchema`);
  if (json.formatVersion > LATEST_FORMAT_VERSION) {
    const message = `formatVersion is ${json.formatVersion}, expected at most ${LATEST_FORMAT_VERSION}`;
    throw new ImportError('newerExport', message);
  }

  const rawRecords = json.formatVersion === 1 ? convertFormat1(json.records) : json.records;
  const skippedItems: FurrowExport['skippedItems'] = rawRecords.overlay.map((overlay) => ({
    name: getRecordName(overlay),
    reason: 'imageOverlay',
  }));

  async function parseRecords<T>(
    entity: ImportedEntity,
    schema: z.ZodType<T>,
    defaults: Partial<T>,
  ): Promise<{ id: string; payload: T }[]> {
    const records: { id: string; payload: T }[] = [];
    await visitInChunks(rawRecords[entity], 100, scaleProgress(reportProgress, 0.3, 1), (raw) => {
      const payload = schema.safeParse({ ...defaults, ...raw }).data;
      if (payload && raw.id.length === NIL_UUID.length) records.push({ id: raw.id, payload });
      else skippedItems.push({ name: getRecordName(raw), reason: 'invalidRecord' });
    });
    return records;
  }

  const directory = recordsPath.slice(0, recordsPath.lastIndexOf('/') + 1);
  const paths = Object.entries(json.mediaPaths).map(
    ([key, path]) => [key, directory + path] as const,
  );
  return {
    archive,
    skippedItems,
    pathsByMediaKey: new Map(paths.filter(([, path]) => archive.sizesByPath.has(path))),
    records: {
      find: await parseRecords('find', findPayloadSchema, FIND_DEFAULTS),
      flag: await parseRecords('flag', flagPayloadSchema, FLAG_DEFAULTS),
      hunt: await parseRecords('hunt', huntPayloadSchema, HUNT_DEFAULTS),
      permission: await parseRecords('permission', permissionPayloadSchema, PERMISSION_DEFAULTS),
      site: await parseRecords('site', sitePayloadSchema, SITE_DEFAULTS),
    },
  };
}
