import { isTrash } from '../../finds';
import { getNextFlagNumber } from '../../flags';
import {
  FIND_DEFAULTS,
  FLAG_DEFAULTS,
  formatTimestamp,
  hasPosition,
  type Find,
  type Payload,
} from '../../records';
import { visitInChunks, type ReportProgress } from '../progress';
import type { SourceFind } from '../sourceItems';
import { createFindPlacer } from './findPlacer';
import type { ImportChoices, ImportPlan, PlanContext } from './importPlan';
import { fitName, fitNotes } from './recordTexts';
import type { SiteMatcher } from './siteMatcher';

/** Recognizes a find or a flag of the account in the CSV and GPX files of its own export. */
function getEventKey({ createdAt, lat, lon }: Pick<Find, 'createdAt' | 'lat' | 'lon'>): string {
  return `${createdAt.slice(0, 19)} ${lat?.toFixed(7)} ${lon?.toFixed(7)}`;
}

/** The earliest date of the file keeps undated finds out of this month's totals. */
function getDefaultDate(finds: readonly SourceFind[], nowMs: number): string {
  const earliestMs = finds.reduce(
    (minMs, { time }) => Math.min(minMs, time?.localMs ?? minMs),
    nowMs,
  );
  return formatTimestamp(earliestMs).slice(0, 10);
}

/** Adds the finds and flags to `plan`, and a site for each new name among them. */
export async function planFinds(
  plan: ImportPlan,
  sourceFinds: readonly SourceFind[],
  context: PlanContext & { choices: ImportChoices; siteMatcher: SiteMatcher },
  reportProgress: ReportProgress,
): Promise<void> {
  const { choices, importId, records, siteMatcher } = context;
  const placer = createFindPlacer(plan, context, siteMatcher.siteIndex);
  const date = choices.findDate ?? getDefaultDate(sourceFinds, context.nowMs);
  const defaultTime = { localMs: Date.parse(date), hasTimeOfDay: false, utcOffsetMinutes: null };
  const loggedEvents = [...records.find, ...records.flag].filter((event) => !event.importId);
  const loggedEventKeys = new Set(loggedEvents.map(getEventKey));
  const firstFlagNumber = getNextFlagNumber(records.flag.filter(({ closedAt }) => !closedAt));

  function isAlreadyLogged({ time, fields: { lat = null, lon = null } }: SourceFind): boolean {
    if (!time?.hasTimeOfDay) return false;
    const { createdAt } = placer.placeAtTime(time, { position: null, siteId: null });
    return loggedEventKeys.has(getEventKey({ createdAt, lat, lon }));
  }

  function addFlag({ label, fields }: SourceFind, find: Payload<'find'>): void {
    const { lat, lon, accuracyM, huntId, siteId, createdAt, utcOffsetMinutes, importKey, source } =
      find;
    const payload = {
      ...FLAG_DEFAULTS,
      ...{
        lat,
        lon,
        accuracyM,
        huntId,
        siteId,
        createdAt,
        utcOffsetMinutes,
        importId,
        importKey,
        source,
      },
      flagNumber: firstFlagNumber + plan.records.flag.length,
      note: fitNotes(plan, label, [fields.title, fields.notes]) || null,
    };
    plan.records.flag.push({ entity: 'flag', id: context.createUuid(), payload });
  }

  await visitInChunks(sourceFinds, 100, reportProgress, (source) => {
    if (isAlreadyLogged(source)) {
      plan.repeatCount += 1;
      return;
    }
    const { importKey, label, time, siteName } = source;
    const fields = { ...FIND_DEFAULTS, ...source.fields, importId, importKey };
    const position = hasPosition(fields) ? fields : null;
    const siteId = siteName
      ? siteMatcher.resolveNamedSiteId(fitName(siteName))
      : position && siteMatcher.findBoundedSite(position)?.id;
    const location = { position, siteId: siteId ?? null };
    const knownPlacement = time
      ? placer.placeAtTime(time, location)
      : placer.placeInPlannedHunt(location);
    const placement = knownPlacement ?? {
      ...placer.placeAtTime(defaultTime, location),
      huntId: null,
    };
    const find = { ...fields, ...placement, source: 'phone' as const };

    if (!position) plan.unplacedItems.push(label);
    if (!knownPlacement) plan.undatedFinds = { date, count: (plan.undatedFinds?.count ?? 0) + 1 };
    if (source.isFlag || choices.pinEntity === 'flag') return addFlag(source, find);
    const notes = fitNotes(plan, label, [find.notes, !knownPlacement && context.texts.undatedFind]);
    plan.records.find.push({
      entity: 'find',
      id: context.createUuid(),
      payload: { ...find, title: fitName(find.title), notes },
      label,
      needsNumber: find.findNumber === null && !isTrash(find),
      isDated: time !== null,
    });
  });
}
