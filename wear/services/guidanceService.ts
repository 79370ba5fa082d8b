import {
  DETENTS_PER_STEP,
  getArrivalRadiusM,
  getArrowDeg,
  getDistanceM,
  getOpenFlags,
  isAtFlag,
  updateCourse,
  type AccurateFix,
  type Course,
  type WatchOpenFlag,
} from '@furrow/core';

import type { WearState } from '../store/wearStore';
import type { LocationService } from './locationService';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

/** Maintains `guidance` while the page is `flags`. */
export interface GuidanceService {
  /** Moves `stepCount` flags further away, wrapping around. */
  selectAnotherFlag(stepCount: number): void;
  startService(): StopService;
}

function isGuidanceVisible({ page, isDimmed }: WearState): boolean {
  return page === 'flags' && !isDimmed;
}

export function createGuidanceService(
  context: WearContext,
  locationService: LocationService,
): GuidanceService {
  const { store } = context;
  const { device, locationProvider } = context.adapters;
  /** Null until a fix shows which flag is nearest. */
  let flagId: string | null = null;
  let arrivalRadiusM: number | null = null;
  let course: Course | null = null;
  let compassDeg: number | null = null;
  let stopCompass: StopService | null = null;
  let pendingDetentCount = 0;

  function getFlags(): WatchOpenFlag[] {
    return getOpenFlags(
      store.getState().outbox,
      locationService.getRecentFix() ?? course?.origin ?? null,
    );
  }

  function updateArrival(flag: WatchOpenFlag, fix: AccurateFix): void {
    const wasAtFlag = flag.id === flagId && arrivalRadiusM !== null;
    flagId = flag.id;
    if (!isAtFlag(flag, fix, wasAtFlag)) {
      arrivalRadiusM = null;
      return;
    }
    arrivalRadiusM = Math.max(getArrivalRadiusM(fix), getDistanceM(fix, flag));
    if (!wasAtFlag) playVibration(context, 'arrival');
  }

  function refreshGuidance(): void {
    const { page, isDimmed } = store.getState();
    if (page !== 'flags') return;

    const fix = locationService.getRecentFix();
    const flags = getFlags();
    const flag = flags.find(({ id }) => id === flagId) ?? flags[0];
    if (flag && fix) updateArrival(flag, fix);
    if (isDimmed) return;

    const headings = { compassDeg, courseDeg: course?.bearingDeg ?? null };
    const guidance = flag && {
      flag,
      otherFlagCount: flags.length - 1,
      distanceM: fix && getDistanceM(fix, flag),
      arrowDeg: fix && getArrowDeg(fix, flag, headings),
      arrivalRadiusM: flag.id === flagId ? arrivalRadiusM : null,
    };
    store.setState({ guidance: guidance ?? null });
  }

  function selectAnotherFlag(stepCount: number): void {
    const flags = getFlags();
    if (flags.length < 2) return;

    const index = Math.max(
      0,
      flags.findIndex(({ id }) => id === flagId),
    );
    flagId = flags.at((index + stepCount) % flags.length)?.id ?? null;
    arrivalRadiusM = null;
    playVibration(context, 'tick');
    refreshGuidance();
  }

  function handleCrownTurn(detentCount: number): void {
    if (!isGuidanceVisible(store.getState())) return;
    pendingDetentCount += detentCount;
    const stepCount = Math.trunc(pendingDetentCount / DETENTS_PER_STEP);
    pendingDetentCount %= DETENTS_PER_STEP;
    if (stepCount !== 0) selectAnotherFlag(stepCount);
  }

  function handleFix(): void {
    const fix = locationService.getRecentFix();
    if (fix) course = updateCourse(course, fix);
    refreshGuidance();
  }

  function handleHeading(headingDeg: number | null): void {
    compassDeg = headingDeg;
    refreshGuidance();
  }

  function handleStateChange(state: WearState, previous: WearState): void {
    if (state.page !== previous.page) flagId = null;
    if (isGuidanceVisible(state) !== isGuidanceVisible(previous)) {
      stopCompass?.();
      handleHeading(null);
      stopCompass = isGuidanceVisible(state) ? device.onHeadingChange(handleHeading) : null;
    } else if (state.outbox !== previous.outbox || state.gpsStatus !== previous.gpsStatus) {
      refreshGuidance();
    }
  }

  return {
    selectAnotherFlag,
    startService: () =>
      combineStops([
        locationProvider.onFix(handleFix),
        device.onCrownTurn(handleCrownTurn),
        store.subscribe(handleStateChange),
        () => stopCompass?.(),
      ]),
  };
}
