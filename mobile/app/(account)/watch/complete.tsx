import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionResult } from '../../../components/watch/triage/CompletionResult';
import { CompletionStep } from '../../../components/watch/triage/CompletionStep';
import { DiscardItemDialog } from '../../../components/watch/triage/DiscardItemDialog';
import { useCompletionFlow } from '../../../hooks/watch/useCompletionFlow';

export default function CompleteWatchFindsScreen(): ReactElement {
  const { huntId } = useLocalSearchParams<{ huntId?: string }>();
  const flow = useCompletionFlow(huntId);

  return (
    <>
      {flow.find ? (
        <CompletionStep
          find={flow.find}
          stepNumber={flow.stepNumber}
          stepCount={flow.stepCount}
          onNext={flow.showNextFind}
          onDiscard={flow.startDiscard}
        />
      ) : (
        <CompletionResult savedCount={flow.savedCount} remainingCount={flow.remainingCount} />
      )}
      <DiscardItemDialog {...flow.discardDialog} />
    </>
  );
}
