import type { WatchItemType } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TONES } from '../../constants/colors';
import { useScale } from '../../hooks/useScale';
import { useWearState } from '../../hooks/useWearServices';
import { selectCanLog } from '../../store/selectors';
import { WearButton } from '../ui/WearButton';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

interface LogButtonProps {
  type: WatchItemType;
  onPress(): void;
}

export function LogButton({ type, onPress }: LogButtonProps): ReactElement {
  const { t } = useTranslation('wear');
  const canLog = useWearState(selectCanLog);
  const diameter = 70 * useScale();
  const style = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: COLORS[ITEM_TONES[type]],
  };

  return (
    <WearButton disabled={!canLog} style={style} onPress={onPress}>
      <WearIcon name={type} size={24} color="background" />
      <WearText variant="label" color="background">
        {t(`controls.${type}`)}
      </WearText>
    </WearButton>
  );
}
