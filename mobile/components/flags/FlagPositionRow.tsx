import { hasPosition, type Flag, type OptionalPosition } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { PinPlacementModal } from '../finds/PinPlacementModal';
import { Button } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';

/** The flag's position, with a button that opens the pin editor. */
export function FlagPositionRow({ flag }: { flag: Flag }): ReactElement {
  const { t } = useTranslation();
  const { flagService } = useAccount();
  const { formatFindspot } = useFormatters();
  const { showToast } = useToast();
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const findspot = hasPosition(flag) ? flag : null;

  const [undoMove] = useAsyncAction('undoFlagMove', flagService.moveFlag);
  const [moveFlag] = useAsyncAction('moveFlag', async (position: OptionalPosition) => {
    const { flagNumber } = await flagService.moveFlag(flag.id, position);
    setIsEditorVisible(false);
    showToast({
      kind: 'flag',
      message: t('flags.moved', { flagNumber }),
      action: { label: t('common.undo'), onPress: () => void undoMove(flag.id, flag) },
    });
  });

  return (
    <>
      <DetailRow
        icon="location-outline"
        iconColor="flag"
        label={t('flags.position')}
        value={formatFindspot(flag)}
        trailing={
          <Button
            label={t(findspot ? 'flags.move' : 'flags.place')}
            accessibilityLabel={t(findspot ? 'flags.moveLabel' : 'flags.placeLabel')}
            variant="secondary"
            size="compact"
            onPress={() => setIsEditorVisible(true)}
            className="ml-2"
          />
        }
      />
      <PinPlacementModal
        isVisible={isEditorVisible}
        glyph="flag"
        initialFindspot={findspot}
        huntId={flag.huntId}
        onConfirm={moveFlag}
        onClose={() => setIsEditorVisible(false)}
      />
    </>
  );
}
