import { getBoundaryVertices, parseTrackFile } from '@furrow/core';
import {
  ImportError,
  needsDateOrder,
  type ImportPlan,
  type PlannedFind,
} from '@furrow/core/import';
import type { PickedFile } from '@furrow/mobile/adapters/filePicker/filePicker';
import { i18n } from '@furrow/mobile/i18n/i18n';
import { createServices } from '@furrow/mobile/services/createServices';
import { formatFieldTime } from '@furrow/mobile/services/export/fieldTime';
import { getMediaPath } from '@furrow/mobile/services/media/mediaPaths';
import type { Account } from '@furrow/mobile/services/openAccount';
import {
  describeImportError,
  describeProblem,
  formatItemLabel,
} from '@furrow/mobile/utils/import/importTexts';

import { buildFakeSession } from '../fakes/buildFakeSession';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

/** Warnings about items that were read in full. */
const ADVISORY_REASONS = ['fasterThanWalking', 'numberInUse'];

interface ReportedFind {
  title: string | null;
  foundDate: string | null;
  lat: number | null;
  lon: number | null;
  depthCm: number | null;
}

export interface ImportReport {
  /** The tracks as the file has them, before they are joined or split into hunts. */
  tracks: { pointCount: number }[];
  finds: ReportedFind[];
  boundaries: { vertexCount: number }[];
  /** Each item that is skipped, and each value that could not be read. */
  errors: string[];
}

export function buildFailureReport(error: unknown): ImportReport {
  const message = error instanceof ImportError ? describeImportError(error) : String(error);
  return { tracks: [], finds: [], boundaries: [], errors: [message] };
}

function reportFind({ payload, isDated }: PlannedFind): ReportedFind {
  const { title, createdAt, utcOffsetMinutes, lat, lon, depthCm } = payload;
  const foundDate = isDated ? formatFieldTime(createdAt, utcOffsetMinutes, 'YYYY-MM-DD') : null;
  return { title: title || null, foundDate, lat, lon, depthCm };
}

function listErrors(plan: ImportPlan): string[] {
  const warnings = plan.warnings.filter(({ reason }) => !ADVISORY_REASONS.includes(reason));
  const errors = [...plan.skippedItems, ...warnings].map(
    (problem) => `${formatItemLabel(problem)}: ${describeProblem(problem)}`,
  );
  if (!needsDateOrder(plan)) return errors;
  const question = i18n.t('import.dates.orderQuestion', {
    value: plan.tableFormat?.ambiguousDate ?? '',
  });
  return [`${question} ${i18n.t('import.dates.orderHint')}`, ...errors];
}

async function countStoredFixes({ adapters, userId }: Account, trackKey: string): Promise<number> {
  const text = await adapters.fileStore.readText(getMediaPath(userId, trackKey));
  return parseTrackFile(text ?? '').filter(({ type }) => type === 'fix').length;
}

/** Imports `file` into an empty account with the default choices. */
export async function importFile(file: PickedFile, nowMs: number): Promise<ImportReport> {
  const { sessionService } = createServices(createFakeAdapters(nowMs));
  const account = await sessionService.startSession(buildFakeSession());
  try {
    const source = await account.importService.readFile(file);
    const plan = await account.importService.planImport(source, {});
    await account.importService.saveImport({ fileName: file.name, source, plan });

    const { hunt, find, site } = plan.records;
    const pointCounts =
      source.type === 'geo'
        ? source.trackPointCounts
        : await Promise.all(hunt.map(({ payload }) => countStoredFixes(account, payload.trackKey)));
    const boundaries = site.flatMap(({ payload }) => payload.boundary ?? []);
    return {
      tracks: pointCounts.map((pointCount) => ({ pointCount })),
      finds: find.map(reportFind),
      boundaries: boundaries.map((boundary) => ({
        vertexCount: getBoundaryVertices(boundary).length,
      })),
      errors: listErrors(plan),
    };
  } finally {
    await account.closeAccount();
  }
}
