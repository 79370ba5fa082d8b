import { i18n } from '../../i18n/i18n';
import type { AccountContext } from '../accountContext';
import { getLocationProblem, LocationAccessError } from '../location/locationProblem';

/** Rejects with `LocationAccessError` when the task could deliver no accurate fix. */
export async function startBackgroundUpdates({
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

/** Logs a failure instead of rejecting, because the task's next delivery calls this again. */
export async function stopBackgroundUpdates({ adapters, errorLog }: AccountContext): Promise<void> {
  try {
    await adapters.locationProvider.stopBackgroundUpdates();
  } catch (error) {
    errorLog.logError('stopBackgroundUpdates', error);
  }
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
