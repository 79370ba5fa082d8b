import {
  FIND_DEFAULTS,
  FLAG_DEFAULTS,
  formatTimestamp,
  getPhotoKey,
  getTrackKey,
  HUNT_DEFAULTS,
  isTrash,
  MS_PER_DAY,
  type AccurateFix,
  type Payload,
  type SyncRecord,
} from '@furrow/core';

import { createRandomSource, type RandomSource } from '../simulation/randomSource';
import {
  COMMON_FINDS,
  FLAG_NOTES,
  TARGET_ID_RANGES,
  TRASH_FINDS,
  type FindTemplate,
} from './findCatalog';
import { drawFindPhoto, type PhotoSubject } from './photos/drawFindPhoto';
import { recordTrack } from './recordTrack';
import { buildSamplePermissions, getGrantedPermissionId } from './samplePermissions';
import { buildSampleSites, getSampleSiteId } from './sampleSites';
import { SEASON_PLAN, type HuntPlan } from './seasonPlan';
import { simulateSampleHunt } from './simulateSampleHunt';

const SEED = 1279;
const DIG_OUTCOMES = ['trash', 'trash', 'trash', 'find', 'find', 'find', 'find', 'flag'] as const;
const DUG_FLAG_FRACTION = 0.85;
const QUICK_FIND: FindTemplate = { category: 'other', title: '' };
const DETECTORS = { pasture: '13″ coil, Deep program', cultivated: '9″ coil, Fast program' };

/** Keys are media keys. */
interface SampleUser {
  records: SyncRecord[];
  trackTextsByKey: Record<string, string>;
  photoSvgsByKey: Record<string, string>;
}

type Findspot = Pick<
  Payload<'flag'>,
  'lat' | 'lon' | 'accuracyM' | 'huntId' | 'siteId' | 'source' | 'createdAt' | 'utcOffsetMinutes'
>;

function createSeededUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    random.getInteger(0, 15).toString(16),
  );
}

function buildFindspot(
  huntId: string,
  siteId: string,
  { recordedAtMs, ...position }: AccurateFix,
): Findspot {
  return {
    ...position,
    huntId,
    siteId,
    source: 'phone',
    createdAt: formatTimestamp(recordedAtMs),
    utcOffsetMinutes: 0,
  };
}

/** A season that ends the day before `nowMs`. Only its dates depend on `nowMs`. */
export function buildSampleUser(nowMs: number): SampleUser {
  const random = createRandomSource(SEED);
  const recordingDeviceId = createSeededUuid(random);
  const user: SampleUser = { records: [], trackTextsByKey: {}, photoSvgsByKey: {} };
  let lastFindNumber = 0;
  const flagCountsBySiteId = new Map<string | null, number>();

  function buildVersion(updatedAt: string): Omit<SyncRecord, 'entity' | 'payload'> {
    return { id: createSeededUuid(random), updatedAt, deletedAt: null };
  }

  /** The first photo is taken at the hole, and the others at home. */
  function addPhoto(subject: PhotoSubject, index: number): string {
    const photoKey = getPhotoKey(createSeededUuid(random));
    user.photoSvgsByKey[photoKey] = drawFindPhoto(subject, index === 0 ? 'soil' : 'mat');
    return photoKey;
  }

  function addFind(findspot: Findspot, { photoSubjects = [], ...details }: FindTemplate): void {
    const needsCompletion = findspot.source === 'watch';
    const hasDepth = !isTrash(details) && !needsCompletion;
    if (!isTrash(details)) lastFindNumber += 1;
    const targetId = details.material && random.getInteger(...TARGET_ID_RANGES[details.material]);
    const payload: Payload<'find'> = {
      ...FIND_DEFAULTS,
      ...details,
      ...findspot,
      findNumber: isTrash(details) ? null : lastFindNumber,
      detectorReading: targetId ? String(targetId) : null,
      region: 'england-wales',
      depthCm: hasDepth ? random.getInteger(6, 24) : null,
      photoKeys: photoSubjects.map(addPhoto),
      needsCompletion,
    };
    user.records.push({ ...buildVersion(findspot.createdAt), entity: 'find', payload });
  }

  function addFlag(findspot: Findspot, details: Partial<Payload<'flag'>>): void {
    const flagNumber = (flagCountsBySiteId.get(findspot.siteId) ?? 0) + 1;
    flagCountsBySiteId.set(findspot.siteId, flagNumber);
    const payload = { ...FLAG_DEFAULTS, ...findspot, flagNumber, ...details };
    user.records.push({ ...buildVersion(findspot.createdAt), entity: 'flag', payload });
  }

  function addRandomDig(findspot: Findspot, huntEndedAt: string): void {
    const outcome = random.pickItem(DIG_OUTCOMES);
    if (outcome === 'flag') {
      const note = random.pickItem(FLAG_NOTES);
      const isDug = random.getFloat(0, 1) < DUG_FLAG_FRACTION;
      addFlag(findspot, isDug ? { note, closedAt: huntEndedAt, outcome: 'nothing' } : { note });
    } else {
      addFind(findspot, random.pickItem(outcome === 'trash' ? TRASH_FINDS : COMMON_FINDS));
    }
  }

  function addHunt(plan: HuntPlan): void {
    const date = new Date(nowMs - plan.daysAgo * MS_PER_DAY);
    const startedAtMs = date.setUTCHours(random.getInteger(8, 12), random.getInteger(0, 59), 0, 0);
    const { fixes, digFixes } = simulateSampleHunt(plan, startedAtMs, random);
    const { trackText, summary } = recordTrack(fixes);
    const endedAt = formatTimestamp(fixes.at(-1)?.recordedAtMs ?? startedAtMs);
    const version = buildVersion(endedAt);
    const siteId = getSampleSiteId(plan.field);
    const payload: Payload<'hunt'> = {
      ...HUNT_DEFAULTS,
      ...summary,
      trackKey: getTrackKey(version.id),
      siteId,
      siteName: plan.field.name,
      detectorDescription: DETECTORS[plan.field.landUse === 'pasture' ? 'pasture' : 'cultivated'],
      trashKg: plan.trashKg ?? null,
      notes: plan.notes ?? '',
      permissionId: getGrantedPermissionId(plan.field),
      status: 'finished',
      startedAt: formatTimestamp(startedAtMs),
      endedAt,
      utcOffsetMinutes: 0,
      recordingDeviceId,
    };
    user.records.push({ ...version, entity: 'hunt', payload });
    user.trackTextsByKey[payload.trackKey] = trackText;

    const note = plan.openFlagNote;
    const notableDigIndex = random.getInteger(0, digFixes.length - 1);
    const otherFixes = digFixes.filter((_fix, index) => index !== notableDigIndex);
    const quickFixes = otherFixes.slice(otherFixes.length - (plan.quickFindCount ?? 0));
    for (const [index, fix] of digFixes.entries()) {
      const findspot = buildFindspot(version.id, siteId, fix);
      if (plan.notableFind && index === notableDigIndex) addFind(findspot, plan.notableFind);
      else if (quickFixes.includes(fix)) addFind({ ...findspot, source: 'watch' }, QUICK_FIND);
      else if (note && fix === otherFixes[0]) addFlag(findspot, { note });
      else addRandomDig(findspot, endedAt);
    }
  }

  SEASON_PLAN.forEach(addHunt);
  user.records.push(...buildSamplePermissions(nowMs), ...buildSampleSites(nowMs));
  return user;
}
