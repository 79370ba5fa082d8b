import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResumeHunt } from '../../../hooks/hunts/live/useResumeHunt';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { Button } from '../../ui/Button';

export function RecoveryActions({ onEndPress }: { onEndPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useMapLayout();
  const [resumeHunt, isResuming] = useResumeHunt();

  return (
    <>
      <Button
        variant="glass"
        size="field"
        label={t(isNarrow ? 'hunts.live.end.shortAction' : 'hunts.live.end.action')}
        accessibilityLabel={t('hunts.live.end.action')}
        onPress={onEndPress}
        className="grow"
      />
      <Button
        size="field"
        icon="play"
        label={t(isNarrow ? 'hunts.live.card.shortResume' : 'hunts.live.card.resume')}
        accessibilityLabel={t('hunts.live.card.resume')}
        isLoading={isResuming}
        onPress={resumeHunt}
        className="shrink grow-[2]"
      />
    </>
  );
}
