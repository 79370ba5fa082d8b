import type { Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFindTitle } from '../../utils/finds/findTitle';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

export function FindHeading({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <StatusPill label={t(`finds.categories.singular.${find.category}`)} tone={find.category} />
      <Text role="heading" variant="largeTitle">
        {getFindTitle(find)}
      </Text>
      {find.notes ? (
        <Text selectable className="text-secondary">
          {find.notes}
        </Text>
      ) : null}
    </View>
  );
}
