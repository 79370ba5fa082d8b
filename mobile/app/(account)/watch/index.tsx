import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Notice } from '../../../components/ui/Notice';
import { GestureGuide } from '../../../components/watch/GestureGuide';
import { HuntGuide } from '../../../components/watch/HuntGuide';
import { LinkSummary } from '../../../components/watch/LinkSummary';
import { PracticePad } from '../../../components/watch/PracticePad';
import { WatchTaskCards } from '../../../components/watch/triage/WatchTaskCards';
import { WatchSettings } from '../../../components/watch/WatchSettings';
import { WATCH_LINK_STYLES } from '../../../constants/watchItems';
import { useWatchLink } from '../../../hooks/watch/useWatchLink';

export default function WatchScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, hasUnsavedItems } = useWatchLink();

  return (
    <ScrollScreen
      glowTone={WATCH_LINK_STYLES[status].tone}
      header={<ScreenHeader title={t('watch.title')} />}
      contentClassName="gap-6"
    >
      <LinkSummary />
      {hasUnsavedItems && (
        <Notice title={t('watch.unsaved.title')} message={t('watch.unsaved.message')} />
      )}
      <WatchTaskCards />
      <GestureGuide />
      <PracticePad />
      <WatchSettings />
      <HuntGuide />
    </ScrollScreen>
  );
}
