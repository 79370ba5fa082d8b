import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, ScrollView, View } from 'react-native';

import { useAccount } from '../../../hooks/useServices';
import { listRecentFinds, type RecentFind } from '../../../utils/finds/recentFinds';
import { Chip } from '../../ui/Chip';

/** In points at a `fontScale` of 1. */
const MAX_CHIP_WIDTH = 224;

export function RecentFindChips({
  onSelect,
}: {
  onSelect: (find: RecentFind) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { fontScale } = useWindowDimensions();
  // Read once, so that a sync cannot move a chip under the user's finger.
  const [recentFinds] = useState(() => listRecentFinds(stores.find.getState().getAll()));
  if (recentFinds.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('finds.form.labels.recentFinds')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {recentFinds.map((find, index) => (
        <View key={find.title} style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}>
          <Chip
            label={find.title}
            icon={index === 0 ? 'repeat' : undefined}
            tone={find.category}
            onPress={() => onSelect(find)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
