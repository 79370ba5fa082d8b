import { sortByTime, type Find } from '@furrow/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecords } from '../../hooks/useRecords';
import { listCompanions } from '../../services/finds/findGroups';
import { Button } from '../ui/Button';
import { SectionHeading } from '../ui/SectionHeading';
import { FindRow } from './FindRow';

function openFind(findId: string): void {
  router.push(`/find/${findId}`);
}

/** Lists the other finds of the same group, and offers to log one more. */
export function SameHoleFinds({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const finds = useRecords('find');
  const companions = listCompanions({ getAll: () => finds }, find);

  return (
    <View className="gap-2">
      {companions.length > 0 && (
        <SectionHeading title={t('finds.detail.foundWith')} className="pt-2" />
      )}
      {sortByTime(companions, ({ createdAt }) => createdAt).map((companion) => (
        <FindRow key={companion.id} find={companion} onPress={openFind} />
      ))}
      <Button
        icon="add"
        variant="secondary"
        label={t('finds.sameHole')}
        onPress={() => router.push(`/log-find?sameHoleId=${find.id}`)}
      />
    </View>
  );
}
