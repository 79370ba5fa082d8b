import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { DiscardItemDialog } from '../../../components/watch/triage/DiscardItemDialog';
import { PlacementFlow } from '../../../components/watch/triage/PlacementFlow';
import { UnplacedItemList } from '../../../components/watch/triage/UnplacedItemList';
import { useDiscardItemDialog } from '../../../hooks/watch/useWatchItems';
import type { WatchRecord } from '../../../services/watch/watchItems';

export default function UnplacedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const [itemToPlace, setItemToPlace] = useState<WatchRecord | null>(null);
  const discardDialog = useDiscardItemDialog();

  return (
    <Screen header={<ScreenHeader title={t('watch.triage.unplaced.title')} />}>
      <UnplacedItemList onPlace={setItemToPlace} onDiscard={discardDialog.openDialog} />
      {itemToPlace && <PlacementFlow item={itemToPlace} onEnd={() => setItemToPlace(null)} />}
      <DiscardItemDialog dialog={discardDialog} />
    </Screen>
  );
}
