import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionResult } from '../../../components/watch/triage/CompletionResult';
import { CompletionStep } from '../../../components/watch/triage/CompletionStep';
import { DiscardItemDialog } from '../../../components/watch/triage/DiscardItemDialog';
import { useCompletionFlow } from '../../../hooks/watch/useCompletionFlow';
import { useDiscardItemDialog } from '../../../hooks/watch/useWatchItems';

export default function CompleteWatchFindsScreen(): ReactElement {
  const { huntId } = useLocalSearchParams<{ huntId?: string }>();
  const { find, ...flow } = useCompletionFlow(huntId);
  const discardDialog = useDiscardItemDialog();

  return (
    <>
      {find ? (
        <CompletionStep
          find={find}
          stepNumber={flow.stepNumber}
          stepCount={flow.stepCount}
          onNext={flow.showNextFind}
          onDiscard={() => discardDialog.openDialog({ ...find, type: 'find' })}
        />
      ) : (
        <CompletionResult savedCount={flow.savedCount} remainingCount={flow.remainingCount} />
      )}
      <DiscardItemDialog dialog={discardDialog} />
    </>
  );
}
