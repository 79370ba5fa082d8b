import { SWEEP_RADIUS_M } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { IconParagraph } from '../../ui/IconParagraph';
import type { ModalProps } from '../../ui/ModalFrame';
import { Sheet } from '../../ui/Sheet';

const TOPICS = [
  { name: 'activity', icon: 'time-outline' },
  { name: 'area', icon: 'scan-outline' },
  { name: 'efficiency', icon: 'speedometer-outline' },
  { name: 'heatmap', icon: 'flame-outline' },
  { name: 'trash', icon: 'leaf-outline' },
] as const;

export function FigureGuideSheet(
  sheetProps: Pick<ModalProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const sweep = useFormatters().formatDistance(SWEEP_RADIUS_M).text;

  return (
    <Sheet {...sheetProps} title={t('hunts.guide.title')}>
      {TOPICS.map(({ name, icon }) => (
        <IconParagraph
          key={name}
          icon={icon}
          title={t(`hunts.guide.${name}.title`)}
          message={t(`hunts.guide.${name}.message`, { sweep })}
        />
      ))}
    </Sheet>
  );
}
