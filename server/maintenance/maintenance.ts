import { MS_PER_DAY, MS_PER_HOUR } from '@furrow/core';
import { purgeDeletedAccounts } from '../account/accountDeletion';
import { revokeReleasedAppleTokens } from '../account/auth/appleRefreshTokens';
import { deleteExpiredMagicLinks } from '../account/auth/magicLinks';
import { deleteExpiredSessions } from '../account/auth/sessions';
import { checkDueSubscriptions } from '../billing/subscriptionChecks';
import type { Dependencies } from '../dependencies';
import { eraseReleasedMedia, restartMediaRetention } from '../media/releasedMedia';
import { releaseUnreferencedMedia } from '../media/unreferencedMedia';
import { deleteExcessHistory } from '../sync/recordQuota';

/** An upload's temporary file remains only when its process was killed. */
function deleteAbandonedUploads({ mediaStore, clock }: Dependencies): Promise<void> {
  return mediaStore.deleteTemporaryFiles(clock.getNowMs() - MS_PER_DAY);
}

function retainRestoredMedia({ pool, clock }: Dependencies): Promise<void> {
  return restartMediaRetention(pool, clock.getNowMs());
}

/** Every instance runs these, so each must be idempotent and safe to run concurrently. */
const TASKS: ((dependencies: Dependencies) => Promise<void>)[] = [
  purgeDeletedAccounts,
  revokeReleasedAppleTokens,
  deleteExpiredMagicLinks,
  deleteExpiredSessions,
  retainRestoredMedia,
  releaseUnreferencedMedia,
  eraseReleasedMedia,
  deleteAbandonedUploads,
  deleteExcessHistory,
  checkDueSubscriptions,
];

/** Never rejects: a failed task is logged, and the next run retries it. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  for (const task of TASKS) {
    await task(dependencies).catch((error: unknown) =>
      dependencies.logger.error({ err: error, task: task.name }, 'Maintenance task failed'),
    );
  }
}

/** Runs now and then hourly. The returned function stops it and waits for the current run. */
export function scheduleMaintenance(dependencies: Dependencies): () => Promise<void> {
  let currentRun = runMaintenance(dependencies);
  const interval = setInterval(() => {
    currentRun = currentRun.then(() => runMaintenance(dependencies));
  }, MS_PER_HOUR);

  return () => {
    clearInterval(interval);
    return currentRun;
  };
}
