import { TREASURE_ACT, type Find, type FindMaterial, type TreasureReason } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import type { CheckedResult } from '../../services/compliance/complianceResult';
import { describePossibleReport, describeTreasure } from '../../utils/compliance/reportTexts';
import { MaterialChips } from '../finds/MaterialChips';
import { SettingsRow } from '../ui/SettingsRow';

interface ResultRowProps {
  find: Find;
  result: CheckedResult;
  /** Not null only for an imported find, which is not tracked until the user asks for it. */
  treasureReason: TreasureReason | null;
  onShowRules: () => void;
}

/** The result of a find that is not tracked. It asks for the metal where that can decide it. */
export function ResultRow({
  find,
  result,
  treasureReason,
  onShowRules,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { findService } = useAccount();
  const [setMaterial] = useAsyncAction('setMaterial', (material: FindMaterial | null) =>
    findService.updateFind(find.id, { material }),
  );
  const rowProps = { icon: 'information-circle-outline', onPress: onShowRules } as const;

  if (result.status === 'not_reportable') {
    return (
      <SettingsRow
        {...rowProps}
        label={t('compliance.noMatch.title')}
        hint={t('compliance.noMatch.hint')}
      />
    );
  }
  if (treasureReason) {
    return (
      <SettingsRow
        {...rowProps}
        label={t('compliance.treasure.title')}
        hint={describeTreasure(find, treasureReason)}
      />
    );
  }
  return (
    <View className="gap-1">
      <SettingsRow
        {...rowProps}
        label={t('compliance.reportable.title')}
        hint={describePossibleReport(find, result.region)}
      />
      {find.material === null && TREASURE_ACT.regionIds.includes(result.region.id) && (
        <MaterialChips value={null} onChange={setMaterial} />
      )}
    </View>
  );
}
