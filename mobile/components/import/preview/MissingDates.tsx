import type { ImportPlan } from '@furrow/core/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ISO_DATE_FORMAT } from '../../../adapters/datePicker/datePicker';
import type { ImportFlow } from '../../../hooks/import/useImportFlow';
import { useAdapters } from '../../../hooks/useServices';
import { formatFieldTime } from '../../../services/export/fieldTime';
import { formatNumber } from '../../../utils/measureFormatters';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { SettingsSection } from '../../more/SettingsSection';
import { SettingsRow } from '../../ui/SettingsRow';

/** Later trails have no row of their own, and keep the first date that is chosen. */
const MAX_HUNT_ROW_COUNT = 100;

interface DateRowProps {
  label: string;
  hint: string;
  date: string | null;
  onChange: (date: string) => void;
}

export function MissingDates({
  plan,
  flow,
}: {
  plan: ImportPlan;
  flow: ImportFlow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { undatedHunts, undatedFinds } = plan;
  if (undatedHunts.length === 0 && !undatedFinds) return null;

  return (
    <SettingsSection title={t('import.dates.title')}>
      {undatedHunts.slice(0, MAX_HUNT_ROW_COUNT).map(({ importKey, name, date }) => (
        <DateRow
          key={importKey}
          label={name || t('import.unnamed')}
          hint={t('import.dates.untimedHunt')}
          date={flow.choices.huntDates?.[importKey] ?? date}
          onChange={(chosenDate) =>
            flow.changeChoices({
              huntDates: { ...flow.choices.huntDates, [importKey]: chosenDate },
            })
          }
        />
      ))}
      {undatedFinds && (
        <DateRow
          label={t('import.dates.undatedFinds', {
            count: undatedFinds.count,
            amount: formatNumber(undatedFinds.count),
          })}
          hint={t('import.dates.undatedHint')}
          date={flow.choices.findDate ?? undatedFinds.date}
          onChange={(findDate) => flow.changeChoices({ findDate })}
        />
      )}
    </SettingsSection>
  );
}

function DateRow({ label, hint, date, onChange }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const nowMs = clock.getNowMs();
  const today = formatFieldTime(
    new Date(nowMs).toISOString(),
    clock.getUtcOffsetMinutes(nowMs),
    ISO_DATE_FORMAT,
  );

  function togglePicker(): void {
    // The calendar of iOS reports no tap on the day that it already shows as selected.
    if (date === null) onChange(today);
    setIsOpen(!isOpen);
  }

  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        label={label}
        hint={hint}
        value={date ? formatLocalTime(date, 0, 'date') : t('import.dates.choose')}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          date={date ?? today}
          onChange={(chosenDate) => onChange(chosenDate > today ? today : chosenDate)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
