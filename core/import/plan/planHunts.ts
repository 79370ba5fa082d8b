import { doBoundingBoxesIntersect } from '../../geo';
import { findSpanAt } from '../../hunts';
import { formatTimestamp, getTrackKey, HUNT_DEFAULTS } from '../../records';
import { MS_PER_HOUR } from '../../time';
import { toEpochMs } from '../dateText';
import { visitInChunks, type ReportProgress } from '../progress';
import type { SourceHunt } from '../sourceItems';
import { createHuntIndex } from './huntIndex';
import type { ImportChoices, ImportPlan, PlanContext, PlannedHunt } from './importPlan';
import { fitName, fitNotes } from './recordTexts';
import type { SiteMatcher } from './siteMatcher';

const UNDATED_START_HOUR = 9;
/** The name that loggers give a track by default, such as `2019-09-21 10:02:11`. */
const TIMESTAMP_NAME_PATTERN = /^[\d :./T+Z_-]{8,}$/;

/** Adds the hunts to `plan`, without figures. */
export async function planHunts(
  plan: ImportPlan,
  sourceHunts: readonly SourceHunt[],
  context: PlanContext & { choices: ImportChoices; siteMatcher: SiteMatcher },
  reportProgress: ReportProgress,
): Promise<void> {
  const huntIndex = createHuntIndex(context.records.hunt, context.siteMatcher.siteIndex);

  /** Such as a hunt's own GPX file, or one track in two formats. */
  function isAlreadyRecorded({ startMs, endMs, bbox }: SourceHunt): boolean {
    return huntIndex
      .listHuntsNear(startMs)
      .filter((existing) => existing.startMs < endMs && startMs < existing.endMs)
      .filter((existing) => findSpanAt([existing], startMs) && findSpanAt([existing], endMs))
      .some(({ area }) => area && doBoundingBoxesIntersect(area, bbox));
  }

  function resolveShiftMs({ isDated, importKey, name, endMs }: SourceHunt): number {
    if (isDated) return 0;
    const { huntDates = {} } = context.choices;
    const date = huntDates[importKey] ?? Object.values(huntDates)[0] ?? null;
    plan.undatedHunts.push({ importKey, name, date });
    if (!date) return context.nowMs - endMs;
    const localMs = Date.parse(date) + UNDATED_START_HOUR * MS_PER_HOUR;
    return toEpochMs(localMs, context.getUtcOffsetMinutes(localMs));
  }

  await visitInChunks(sourceHunts, 1, reportProgress, (source) => {
    if (isAlreadyRecorded(source)) {
      plan.repeatCount += 1;
      return;
    }
    const { importKey, name, notes, points, bbox } = source;
    const id = context.createUuid();
    const shiftMs = resolveShiftMs(source);
    const middlePoint = points[points.length >> 1];
    const site = middlePoint && context.siteMatcher.findHuntSite(name, middlePoint);
    const hasEstimatedSpan = points[0]?.isTimeEstimated || points.at(-1)?.isTimeEstimated;
    const ownName = source.isDated && TIMESTAMP_NAME_PATTERN.test(name) ? '' : fitName(name);
    const hunt: PlannedHunt = {
      entity: 'hunt',
      id,
      track: { points, shiftMs },
      payload: {
        ...HUNT_DEFAULTS,
        importId: context.importId,
        importKey,
        siteId: site?.id ?? null,
        siteName: ownName || (site?.name ?? null),
        notes: fitNotes(plan, { name }, [
          notes,
          hasEstimatedSpan === true && context.texts.estimatedTimes,
        ]),
        status: 'finished',
        startedAt: formatTimestamp(source.startMs + shiftMs),
        endedAt: formatTimestamp(source.endMs + shiftMs),
        utcOffsetMinutes: context.getUtcOffsetMinutes(source.startMs + shiftMs),
        bbox,
        trackKey: getTrackKey(id),
        recordingDeviceId: context.deviceId,
      },
    };
    plan.records.hunt.push(hunt);
    if (source.isDated) huntIndex.addHunt({ ...hunt.payload, id });
  });
}
