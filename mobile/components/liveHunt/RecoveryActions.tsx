import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapLayout } from '../../hooks/liveHunt/useMapLayout';
import { useResumeHunt } from '../../hooks/liveHunt/useResumeHunt';
import { Button } from '../ui/Button';

export function RecoveryActions({ onEndPress }: { onEndPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasActionIcons } = useMapLayout();
  const [resumeHunt, isResuming] = useResumeHunt();

  return (
    <>
      <Button
        variant="glass"
        size="field"
        label={t(isNarrow ? 'liveHunt.end.shortAction' : 'liveHunt.end.action')}
        accessibilityLabel={t('liveHunt.end.action')}
        onPress={onEndPress}
        className="grow"
      />
      <Button
        size="field"
        icon={hasActionIcons ? 'play' : undefined}
        label={t(isNarrow ? 'liveHunt.card.shortResume' : 'liveHunt.card.resume')}
        accessibilityLabel={t('liveHunt.card.resume')}
        isLoading={isResuming}
        onPress={resumeHunt}
        className="shrink grow-[2]"
      />
    </>
  );
}
