import {
  getNextPublishedAtMs,
  MS_PER_MINUTE,
  PHONE_MESSAGE_LIMITS,
  REPEATED_ACKNOWLEDGEMENT_COUNT,
  type PhoneMessage,
  type WatchAcknowledgement,
} from '@furrow/core';

import type { ServiceAdapters } from '../../../adapters/adapters';
import type { CancelTimeout } from '../../../adapters/clock/clock';
import type { ErrorLog } from '../../diagnostics/errorLog';
import { createDeviceState } from '../../storage/storedState';
import type { StateContent } from './stateContent';

/** After two hours without an item or a new state, the watch asks whether the hunt is over. */
const REPUBLISH_INTERVAL_MS = 10 * MS_PER_MINUTE;

interface StatePublisher {
  /** Without acknowledgements, it sends only a changed state or one that is due to be repeated. */
  publishState(content: StateContent, acknowledgements: WatchAcknowledgement[]): Promise<void>;
}

/** Omits `elapsedMs`, which the watch advances itself. */
function getContentKey({ hunt, ...content }: StateContent): string {
  return JSON.stringify({ ...content, hunt: hunt && { ...hunt, elapsedMs: 0 } });
}

export function createStatePublisher(
  { clock, keyValueStore, watchLink }: ServiceAdapters,
  errorLog: ErrorLog,
  onRepublishDue: () => void,
): StatePublisher {
  const storedMessage = createDeviceState(keyValueStore, 'watch/lastMessage');
  let lastMessage: PhoneMessage | null = null;
  let published: { contentKey: string; atMs: number } | null = null;
  let cancelTimeout: CancelTimeout | null = null;

  /** Android runs no timeout in the background, so each call also compares the times. */
  function isPublishDue(content: StateContent): boolean {
    if (published?.contentKey !== getContentKey(content)) return true;
    const ageMs = Math.abs(clock.getNowMs() - published.atMs);
    return content.hunt?.status === 'recording' && ageMs >= REPUBLISH_INTERVAL_MS;
  }

  async function buildMessage(
    content: StateContent,
    newAcknowledgements: WatchAcknowledgement[],
  ): Promise<PhoneMessage> {
    const previous = lastMessage ?? (await storedMessage.loadState());
    const previousMs = previous?.huntState.publishedAtMs ?? 0;
    const publishedAtMs = getNextPublishedAtMs(previousMs, Math.round(clock.getNowMs()));
    const acknowledgements = [...(previous?.acknowledgements ?? []), ...newAcknowledgements];
    return {
      huntState: { ...content, publishedAtMs },
      acknowledgements: acknowledgements.slice(-REPEATED_ACKNOWLEDGEMENT_COUNT),
    };
  }

  async function sendAcknowledgements({
    huntState,
    acknowledgements,
  }: PhoneMessage): Promise<void> {
    const { acknowledgementCount } = PHONE_MESSAGE_LIMITS;
    for (let start = 0; start < acknowledgements.length; start += acknowledgementCount) {
      const chunk = acknowledgements.slice(start, start + acknowledgementCount);
      const json = JSON.stringify({ huntState, acknowledgements: chunk });
      await watchLink.sendMessage(`${huntState.publishedAtMs}-${start}`, json);
    }
  }

  return {
    async publishState(content, acknowledgements) {
      if (acknowledgements.length === 0 && !isPublishDue(content)) return;

      const message = await buildMessage(content, acknowledgements);
      // A stored position could outlive its flag.
      lastMessage = { ...message, huntState: { ...message.huntState, openFlags: [] } };
      // A full disk must not keep the hunt's state from the watch.
      await storedMessage
        .writeState(lastMessage)
        .catch((error: unknown) => errorLog.logError('saveLastWatchMessage', error));

      if (acknowledgements.length > REPEATED_ACKNOWLEDGEMENT_COUNT) {
        await sendAcknowledgements({ ...message, acknowledgements });
      } else if (acknowledgements.length > 0) {
        await sendAcknowledgements(message);
      }
      await watchLink.publishState(JSON.stringify(message));

      published = { contentKey: getContentKey(content), atMs: clock.getNowMs() };
      cancelTimeout?.();
      if (content.hunt?.status === 'recording') {
        cancelTimeout = clock.startTimeout(onRepublishDue, REPUBLISH_INTERVAL_MS);
      }
    },
  };
}
