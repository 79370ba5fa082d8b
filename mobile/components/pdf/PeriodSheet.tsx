import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useModalFlow } from '../../hooks/useModalFlow';
import { useAdapters } from '../../hooks/useServices';
import type { ReportPeriod } from '../../utils/pdf/reportPeriod';
import { DateField } from '../permissions/DateField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const FIELD_NAMES = ['firstDate', 'lastDate'] as const;

interface PeriodSheetProps {
  initialPeriod: ReportPeriod;
  onConfirm: (period: ReportPeriod) => void;
  onClose: () => void;
}

/** It opens when it mounts. */
export function PeriodSheet({ initialPeriod, onConfirm, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const flow = useModalFlow('period', onClose);
  const [period, setPeriod] = useState(initialPeriod);
  const [openName, setOpenName] = useState<keyof ReportPeriod | null>(null);

  function changePeriod(changes: Partial<ReportPeriod>): void {
    const { firstDate, lastDate } = { ...period, ...changes };
    setPeriod({ firstDate, lastDate: lastDate < firstDate ? firstDate : lastDate });
  }

  return (
    <Sheet
      {...flow.getModalProps('period')}
      title={t('pdf.report.presets.custom')}
      footer={
        <Button label={t('common.done')} onPress={() => flow.endFlow(() => onConfirm(period))} />
      }
      onClose={() => flow.endFlow()}
    >
      <View className="flex-row flex-wrap gap-2">
        {FIELD_NAMES.map((name) => (
          <DateField
            key={name}
            label={t(`pdf.report.${name}`)}
            date={period[name]}
            isOpen={name === openName}
            onPress={() => setOpenName(name === openName ? null : name)}
          />
        ))}
      </View>
      {openName && (
        <DatePicker
          key={openName}
          date={period[openName]}
          minimumDate={openName === 'lastDate' ? period.firstDate : undefined}
          onChange={(date) => changePeriod({ [openName]: date })}
          onClose={() => setOpenName(null)}
        />
      )}
    </Sheet>
  );
}
