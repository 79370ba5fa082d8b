import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

interface OptionListProps<T> {
  options: readonly (RowContent & { value: T })[];
  value: T | null;
  /** Also called for the selected option, so that a sheet can close on any tap. */
  onChange: (value: T) => void;
  accessibilityLabel: string;
}

export function OptionList<T extends string | number | null>({
  options,
  value: selectedValue,
  onChange,
  accessibilityLabel,
}: OptionListProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="gap-2">
      {options.map(({ value, label, hint, icon }) => (
        <ListRow
          key={String(value)}
          label={label}
          hint={hint}
          icon={icon}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
        >
          {value === selectedValue ? (
            <Icon name="checkmark-circle" size={24} color="accent" />
          ) : (
            <Icon name="ellipse-outline" size={24} color="placeholder" />
          )}
        </ListRow>
      ))}
    </View>
  );
}
