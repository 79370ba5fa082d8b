import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionResult } from '../../../components/watch/triage/CompletionResult';
import { CompletionStep } from '../../../components/watch/triage/CompletionStep';
import { DiscardItemDialog } from '../../../components/watch/triage/DiscardItemDialog';
import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import { useAccount } from '../../../hooks/useServices';
import { useCompletionFlow } from '../../../hooks/watch/useCompletionFlow';
import type { WatchRecord } from '../../../services/watch/watchItems';

type DiscardRequest = WatchRecord & { discardDraft: () => Promise<void> };

export default function CompleteWatchFindsScreen(): ReactElement {
  const { huntId } = useLocalSearchParams<{ huntId?: string }>();
  const { find, ...flow } = useCompletionFlow(huntId);
  const { watchItemService } = useAccount();
  const discardDialog = useConfirmDialog<DiscardRequest>({
    operation: 'discardWatchItem',
    async onConfirm({ discardDraft, ...item }) {
      await watchItemService.discardItem(item);
      await discardDraft();
      flow.showNextFind();
    },
  });

  return (
    <>
      {find ? (
        <CompletionStep
          find={find}
          stepNumber={flow.stepNumber}
          stepCount={flow.stepCount}
          onNext={flow.showNextFind}
          onDiscard={(discardDraft) =>
            discardDialog.openDialog({ ...find, type: 'find', discardDraft })
          }
        />
      ) : (
        <CompletionResult savedCount={flow.savedCount} remainingCount={flow.remainingCount} />
      )}
      <DiscardItemDialog dialog={discardDialog} />
    </>
  );
}
