import type { FlagOutcome } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapLayout } from '../../hooks/map/live/useMapLayout';
import { Button } from '../ui/Button';

interface FlagOutcomeButtonsProps {
  /** On the map the buttons are larger and opaque. */
  placement: 'map' | 'sheet';
  onSelect: (outcome: FlagOutcome) => void;
}

/** Fills a row, in the order of the live map's Flag, Trash and Log find. */
export function FlagOutcomeButtons({
  placement,
  onSelect,
}: FlagOutcomeButtonsProps): ReactElement[] {
  const { t } = useTranslation();
  const { isNarrow } = useMapLayout();
  const variant = placement === 'map' ? 'glass' : 'secondary';
  const buttons = [
    { outcome: 'nothing', icon: 'ban', variant },
    { outcome: 'trash', icon: 'trash', iconColor: 'trash', variant },
    { outcome: 'find', icon: 'other', variant: 'accent' },
  ] as const;

  return buttons.map(({ outcome, icon, ...buttonProps }) => (
    <Button
      key={outcome}
      {...buttonProps}
      size={placement === 'map' ? 'field' : 'regular'}
      icon={isNarrow ? undefined : icon}
      label={t(`flags.outcomes.${outcome}.action`)}
      accessibilityLabel={t(`flags.outcomes.${outcome}.actionLabel`)}
      onPress={() => onSelect(outcome)}
      className="shrink grow border-outline px-2"
    />
  ));
}
