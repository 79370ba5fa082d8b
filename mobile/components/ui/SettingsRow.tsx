import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

interface SettingsRowProps extends RowContent {
  onPress: () => void;
  value?: string;
  /** Displayed before the chevron, such as a `StatusPill`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Defaults to true, except on a destructive row. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  isDestructive = false,
  hasChevron = !isDestructive,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow {...rowProps} role="button" color={isDestructive ? 'error' : 'foreground'}>
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </ListRow>
  );
}
