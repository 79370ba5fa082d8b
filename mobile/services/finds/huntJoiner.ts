import type { AccountContext } from '../accountContext';
import type { RecordingService } from '../hunts/recordingService';
import type { FindService } from './findService';

interface Dependencies extends AccountContext {
  findService: FindService;
  recordingService: RecordingService;
}

/**
 * Returns a function that registers a find without a hunt. The find joins the next hunt that
 * starts, if its time is within the margin of that hunt's span.
 */
export function createHuntJoiner(dependencies: Dependencies): (findId: string) => void {
  const { closeSignal, errorLog, findService, recordingService, stores } = dependencies;
  const findIds: string[] = [];

  async function joinHunt(findId: string): Promise<void> {
    const find = stores.find.getState().getById(findId);
    if (find?.huntId !== null) return;
    const hunt = recordingService.findHuntAt(Date.parse(find.createdAt));
    if (!hunt) return;
    await findService.updateFind(findId, { huntId: hunt.id, siteId: hunt.siteId ?? find.siteId });
  }

  const unsubscribe = recordingService.store.subscribe(({ huntId }, previous) => {
    if (huntId === null || huntId === previous.huntId) return;
    Promise.all(findIds.splice(0).map(joinHunt)).catch((error: unknown) =>
      errorLog.logError('joinHunt', error),
    );
  });
  closeSignal.addEventListener('abort', unsubscribe);

  return (findId) => void findIds.push(findId);
}
