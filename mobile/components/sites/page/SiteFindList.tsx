import { countFinds, isTrash, type Find } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useRouter } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useComplianceInputs } from '../../../hooks/compliance/useComplianceInputs';
import { useDockedScrollProps } from '../../../hooks/useToastDock';
import { getFindReport } from '../../../services/compliance/complianceResult';
import { sortFindsNewestFirst } from '../../../utils/history/findRows';
import { CompactFindRow } from '../../history/FindListRows';
import { SectionHeading } from '../../ui/SectionHeading';

interface SiteFindListProps {
  finds: readonly Find[];
  /** Displayed above the rows, and scrolls with them. */
  children: ReactNode;
}

/** Newest first, without trash. */
export function SiteFindList({ finds, children }: SiteFindListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const complianceInputs = useComplianceInputs();
  const scrollProps = useDockedScrollProps({ paddingHorizontal: SPACING.lg });
  const listedFinds = useMemo(
    () => sortFindsNewestFirst(finds.filter((find) => !isTrash(find))),
    [finds],
  );

  return (
    <FlatList
      {...scrollProps}
      data={listedFinds}
      renderItem={({ item }) => (
        <CompactFindRow
          find={item}
          getReport={(find) => getFindReport(find, complianceInputs)}
          onPress={(findId) => router.push(`/find/${findId}`)}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2 pt-1">
          {children}
          {listedFinds.length > 0 && (
            <SectionHeading
              title={t('hunts.findCount', { count: countFinds(finds) })}
              className="pt-1"
            />
          )}
        </View>
      }
      indicatorStyle="white"
    />
  );
}
