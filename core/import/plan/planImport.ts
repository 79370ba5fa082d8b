import { findFreeSuffix, formatFindNumber } from '../../finds';
import { scaleProgress, type ReportProgress } from '../progress';
import type { ImportSource } from '../readImportFile';
import type { SourceItems } from '../sourceItems';
import { convertTable } from '../table/convertTable';
import { resolveTableFormat } from '../table/tableFormat';
import {
  createEmptyPlan,
  IMPORTED_ENTITIES,
  listRecordsAfterImport,
  type ImportChoices,
  type ImportPlan,
  type PlanContext,
} from './importPlan';
import { planExport } from './planExport';
import { planFinds } from './planFinds';
import { planHunts } from './planHunts';
import { planLinks } from './planLinks';
import { planSites } from './planSites';
import { createSiteMatcher } from './siteMatcher';

async function planItems(
  items: SourceItems,
  context: PlanContext & { choices: ImportChoices },
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { importId, records } = context;
  const plan = {
    ...createEmptyPlan(importId),
    skippedItems: items.skippedItems,
    warnings: [...items.warnings],
  };
  const liveKeys = new Set(
    IMPORTED_ENTITIES.flatMap((entity) => records[entity].map(({ importKey }) => importKey)),
  );

  function selectNewItems<T extends { importKey: string }>(sourceItems: readonly T[]): T[] {
    const newItems = sourceItems.filter(({ importKey }) => !liveKeys.has(importKey));
    plan.repeatCount += sourceItems.length - newItems.length;
    return newItems;
  }

  await planSites(plan, selectNewItems(items.sites), context, () => reportProgress(0));
  const indexedContext = { ...context, siteMatcher: createSiteMatcher(plan, context) };
  await planHunts(
    plan,
    selectNewItems(items.hunts),
    indexedContext,
    scaleProgress(reportProgress, 0, 0.1),
  );
  await planFinds(
    plan,
    selectNewItems(items.finds),
    indexedContext,
    scaleProgress(reportProgress, 0.1, 1),
  );
  const links = await planLinks({
    records: {
      site: listRecordsAfterImport('site', plan, context),
      hunt: listRecordsAfterImport('hunt', plan, context),
      find: listRecordsAfterImport('find', plan, context),
      flag: listRecordsAfterImport('flag', plan, context),
    },
    isNew: (record) => record.importId === importId,
    undatedNote: context.texts.undatedFind,
    yieldToUi: () => reportProgress(1),
  });
  return { ...plan, links: [...plan.links, ...links] };
}

async function planSource(
  source: ImportSource,
  context: PlanContext & { choices: ImportChoices },
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  if (source.type === 'export') return planExport(source.furrowExport, context, reportProgress);
  if (source.type === 'geo') return planItems(source.items, context, reportProgress);

  const { table } = source;
  const { choices, unitSystem, nowMs } = context;
  const tableFormat = await resolveTableFormat(
    table,
    choices,
    unitSystem,
    scaleProgress(reportProgress, 0, 0.2),
  );
  const items = await convertTable(
    table,
    tableFormat,
    nowMs,
    scaleProgress(reportProgress, 0.2, 0.8),
  );
  return {
    ...(await planItems(items, context, scaleProgress(reportProgress, 0.8, 1))),
    tableFormat,
  };
}

/** A number is written on a bag, so one that is in use gets a suffix and is not replaced. */
function resolveNumberCollisions(plan: ImportPlan, { records }: PlanContext): void {
  const takenLabels = new Set(records.find.map(formatFindNumber));
  const usedLabels = new Set([
    ...takenLabels,
    ...plan.records.find.map(({ payload }) => formatFindNumber(payload)),
  ]);
  for (const { payload, label } of plan.records.find) {
    if (payload.findNumber !== null && takenLabels.has(formatFindNumber(payload))) {
      payload.findNumberSuffix = findFreeSuffix(payload.findNumber, usedLabels);
      const value = `${payload.findNumber}${payload.findNumberSuffix}`;
      usedLabels.add(value);
      plan.warnings.push({ ...label, reason: 'numberInUse', value });
    }
    takenLabels.add(formatFindNumber(payload));
  }
}

export async function planImport(
  source: ImportSource,
  choices: ImportChoices,
  context: PlanContext,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const plan = await planSource(source, { ...context, choices }, reportProgress);
  resolveNumberCollisions(plan, context);
  return plan;
}
