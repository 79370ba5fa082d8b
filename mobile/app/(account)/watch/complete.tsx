import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionResult } from '../../../components/watchReview/CompletionResult';
import { CompletionStep } from '../../../components/watchReview/CompletionStep';
import { DiscardItemDialog } from '../../../components/watchReview/DiscardItemDialog';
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
