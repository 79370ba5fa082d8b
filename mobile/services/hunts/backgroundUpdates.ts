import { i18n } from '../../i18n/i18n';
import type { AccountContext } from '../accountContext';
import { getLocationProblem, LocationAccessError } from '../location/locationProblem';

/** Rejects with `LocationAccessError` when the task could deliver no accurate fix. */
async function startBackgroundUpdates({
  adapters,
  locationService,
}: AccountContext): Promise<void> {
  const problem = getLocationProblem(await locationService.refreshAccess());
  if (problem) throw new LocationAccessError(problem);

  await adapters.locationProvider.startBackgroundUpdates({
    title: i18n.t('hunts.recording.ongoingNotification.title'),
    body: i18n.t('hunts.recording.ongoingNotification.body'),
  });
}

/**
 * For a hunt that goes on without the task. Resolves to false in the background, where neither
 * platform reliably starts it, and without location access.
 */
export async function startUpdatesIfPossible(context: AccountContext): Promise<boolean> {
  if (!context.adapters.device.isInForeground()) return false;
  try {
    await startBackgroundUpdates(context);
    return true;
  } catch (error) {
    if (!(error instanceof LocationAccessError)) context.errorLog.logError('startUpdates', error);
    return false;
  }
}

/** Logs a failure instead of rejecting, because the task's next delivery calls this again. */
export async function stopBackgroundUpdates({ adapters, errorLog }: AccountContext): Promise<void> {
  try {
    await adapters.locationProvider.stopBackgroundUpdates();
  } catch (error) {
    errorLog.logError('stopBackgroundUpdates', error);
  }
}

export async function restartBackgroundUpdates(context: AccountContext): Promise<void> {
  await stopBackgroundUpdates(context);
  await startBackgroundUpdates(context);
}

/** Starts the task, then calls `saveRecord`, and stops the task again if that rejects. */
export async function startUpdatesAndSave<T>(
  context: AccountContext,
  saveRecord: () => Promise<T>,
): Promise<T> {
  await startBackgroundUpdates(context);
  try {
    return await saveRecord();
  } catch (error) {
    await stopBackgroundUpdates(context);
    throw error;
  }
}
