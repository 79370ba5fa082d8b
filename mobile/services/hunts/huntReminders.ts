import {
  createTrackAnalyzer,
  EMPTY_TRACK_FIGURES,
  HUNT_SPAN_TOLERANCE_MS,
  type Departure,
  type LocationFix,
  type TrackAnalyzer,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import { i18n } from '../../i18n/i18n';
import type { HuntReminder, RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import type { AccountStates, StoredState } from '../storage/storedState';
import { createFixSampler } from './fixSampler';
import type { TrackRecorder } from './trackRecorder';

const NOTIFICATION_ID = 'hunt-reminder';
const MIN_PAUSED_WALK_M = 50;
/** Drift can resemble a walk of several times the reported `accuracyM`. */
const MIN_PAUSED_WALK_PER_ACCURACY = 10;

export type ReminderLog = StoredState<AccountStates['huntReminders']>;

/** Maintains the store's `reminder` and `departure`, and notifies the user of each reminder once. */
export interface HuntReminders {
  /** The fixes of a pause stay in memory. */
  reportPausedFixes(fixes: readonly LocationFix[]): void;
  dismissReminder(): Promise<void>;
  closeReminders(): Promise<void>;
}

export function createHuntReminders(
  { adapters, errorLog, stores }: AccountContext,
  store: RecordingStore,
  recorder: TrackRecorder,
  reminderLog: ReminderLog,
): HuntReminders {
  const { clock, notifier } = adapters;
  const mutex = new Mutex();
  const pausedSampler = createFixSampler();
  let pausedAnalyzer: TrackAnalyzer | null = null;
  /** Those of `pausedAnalyzer` at the end of its latest idle period. */
  let baselineFigures = EMPTY_TRACK_FIGURES;
  let hasWalkedInPause = false;

  function getPausedAtMs(): number {
    return store.getState().periods.at(-1)?.endMs ?? Infinity;
  }

  /** A dismissal, or an item logged well after `atMs`, shows that the hunt went on. */
  function isAnswered({ atMs }: Departure): boolean {
    const huntId = store.getState().huntId ?? '';
    const items = [stores.find, stores.flag].flatMap<{ createdAt: string }>((itemStore) =>
      itemStore.getState().getByHuntId(huntId),
    );
    return (
      reminderLog.store.getState().dismissedAtMs > atMs ||
      items.some(({ createdAt }) => Date.parse(createdAt) > atMs + HUNT_SPAN_TOLERANCE_MS)
    );
  }

  function selectReminder(departure: Departure | null): HuntReminder | null {
    const { status, hasUnsavedTrack, isStalled } = store.getState();
    if (hasUnsavedTrack) return 'notSaving';
    if (isStalled) return 'notRecording';
    if (status === 'recording') return departure?.reason ?? null;
    const isDismissed = reminderLog.store.getState().dismissedAtMs > getPausedAtMs();
    return hasWalkedInPause && !isDismissed ? 'stillPaused' : null;
  }

  function updateReminder(): void {
    const state = store.getState();
    if (state.status !== 'paused') {
      pausedAnalyzer = null;
      baselineFigures = EMPTY_TRACK_FIGURES;
      hasWalkedInPause = false;
    }
    const departure = recorder.getDepartures().find((found) => !isAnswered(found)) ?? null;
    const reminder = selectReminder(departure);
    if (reminder === state.reminder && shallow(departure, state.departure)) return;
    store.setState({ reminder, departure });
    if (reminder !== state.reminder) void enqueueNotification(reminder);
  }

  function enqueueNotification(reminder: HuntReminder | null): Promise<void> {
    return mutex
      .runExclusive(() => replaceNotification(reminder))
      .catch((error: unknown) => errorLog.logError('showHuntReminder', error));
  }

  async function replaceNotification(reminder: HuntReminder | null): Promise<void> {
    // `notRecording` has its own notification, which is scheduled ahead.
    if (reminder === 'notRecording') return;
    if (reminder === null) return notifier.cancelNotification(NOTIFICATION_ID);

    const { departure } = store.getState();
    const departureMs = departure?.reason === reminder ? departure.atMs : null;
    if (departureMs === reminderLog.store.getState().notifiedDepartureMs) return;
    await notifier.scheduleNotification({
      id: NOTIFICATION_ID,
      channel: 'recording',
      title: i18n.t(`hunts.recording.reminders.${reminder}.title`),
      body: i18n.t(`hunts.recording.reminders.${reminder}.body`),
      atMs: clock.getNowMs(),
      route: '/',
    });
    if (departureMs === null) return;
    await reminderLog.updateState((log) => ({ ...log, notifiedDepartureMs: departureMs }));
  }

  const removeListeners = [store, reminderLog.store, stores.find, stores.flag].map((source) =>
    source.subscribe(updateReminder),
  );

  return {
    reportPausedFixes(fixes) {
      if (hasWalkedInPause) return;
      const pausedFixes = fixes.filter(({ recordedAtMs }) => recordedAtMs > getPausedAtMs());
      const samples = pausedSampler.sampleFixes(pausedFixes);
      const accuracyM = samples.at(-1)?.accuracyM;
      if (accuracyM === undefined) return;

      pausedAnalyzer ??= createTrackAnalyzer();
      pausedAnalyzer.addEntries(samples);
      const figures = pausedAnalyzer.getFigures();
      // Counting from each idle period keeps the drift of a long lunch from adding up.
      const idleSeconds = figures.idleSeconds - baselineFigures.idleSeconds;
      const activeSeconds = figures.activeSeconds - baselineFigures.activeSeconds;
      if (idleSeconds > activeSeconds) baselineFigures = figures;
      const minWalkM = Math.max(MIN_PAUSED_WALK_M, MIN_PAUSED_WALK_PER_ACCURACY * accuracyM);
      hasWalkedInPause = figures.distanceM - baselineFigures.distanceM >= minWalkM;
      updateReminder();
    },

    async dismissReminder() {
      await reminderLog.updateState((log) => ({ ...log, dismissedAtMs: clock.getNowMs() }));
    },

    closeReminders() {
      for (const removeListener of removeListeners) removeListener();
      return enqueueNotification(null);
    },
  };
}
