import { FIND_CATEGORIES, type FindCategory } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { FindFormControl } from '../../../hooks/finds/useFindForm';
import { playHaptic } from '../../../utils/haptics';
import { Glyph } from '../../ui/Glyph';
import { mergeClasses } from '../../ui/mergeClasses';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

export function CategoryField({ control }: { control: FindFormControl }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'category' });
  const widthClass = fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? 'w-1/2' : 'w-1/4';

  function selectCategory(category: FindCategory): void {
    playHaptic('selection');
    field.onChange(category);
  }

  return (
    <View className="gap-2">
      <View
        role="radiogroup"
        aria-label={t('finds.form.labels.category')}
        className="-m-1 flex-row flex-wrap"
      >
        {FIND_CATEGORIES.map((category) => {
          const isSelected = category === field.value;
          return (
            <View
              key={category}
              className={mergeClasses('p-1', widthClass, category === 'other' && 'grow')}
            >
              <Pressable
                role="radio"
                aria-checked={isSelected}
                onPress={() => selectCategory(category)}
                className="min-h-[72px] items-center justify-center gap-1 rounded-tile py-2 active:opacity-70"
                style={{ backgroundColor: COLORS[isSelected ? category : 'surface'] }}
              >
                <Glyph name={category} size={26} color={isSelected ? 'background' : category} />
                <Text variant="labelBold" color={isSelected ? 'background' : 'foreground'}>
                  {t(`finds.categories.singular.${category}`)}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
      {fieldState.error && (
        <Text variant="caption" className="font-medium text-error">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
