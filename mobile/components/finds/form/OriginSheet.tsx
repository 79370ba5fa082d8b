import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useOriginForm } from '../../../hooks/finds/useOriginForm';
import { useSite } from '../../../hooks/sites/useSites';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { useRecord } from '../../../hooks/useRecords';
import { useAdapters } from '../../../hooks/useServices';
import type { FindDraft, FindOrigin } from '../../../services/finds/findDraft';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { MERIDIEMS } from '../../../validation/findTime';
import { DiscardChangesDialog } from '../../form/DiscardChangesDialog';
import { TextField } from '../../form/TextField';
import { DateField } from '../../permissions/DateField';
import { SitePickerSheet } from '../../sites/SitePickerSheet';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';
import { HuntPickerSheet } from './HuntPickerSheet';

interface OriginSheetProps {
  draft: FindDraft;
  onConfirm: (origin: FindOrigin) => void;
  onClose: () => void;
}

/** Edits the time, hunt and site of a draft. Open while it is mounted. */
export function OriginSheet({ draft, onConfirm, onClose }: OriginSheetProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const isLargeText = useIsLargeText();
  const flow = useModalFlow<'origin' | 'hunt' | 'site'>('origin', onClose);
  const { date, timeText, meridiem, timeError, origin, isDirty, updateInput } =
    useOriginForm(draft);
  const guard = useDiscardGuard(isDirty, { isModal: true });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const hunt = useRecord('hunt', origin.huntId);
  const site = useSite(origin.siteId);

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  function confirmOrigin(): void {
    if (isDirty) onConfirm(origin);
    flow.endFlow();
  }

  function closePicker(changes: Partial<FindOrigin> = {}): void {
    updateInput(changes);
    flow.switchModal('origin');
  }

  return (
    <>
      <Sheet
        {...flow.getModalProps('origin')}
        title={t('finds.form.origin.title')}
        onClose={() => guard.leaveForm(flow.endFlow)}
        footer={
          <Button
            label={t('common.done')}
            isDisabled={timeError !== null}
            onPress={confirmOrigin}
          />
        }
      >
        <View className="flex-row flex-wrap gap-2">
          <DateField
            label={t('finds.form.origin.date')}
            date={date}
            error={timeError === 'future' ? t('finds.form.errors.futureTime') : undefined}
            isOpen={isCalendarOpen}
            onPress={toggleCalendar}
          />
          <TextField
            label={t('finds.form.origin.time')}
            value={timeText}
            error={timeError === 'invalid' ? t('finds.form.errors.invalidTime') : undefined}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={(text) => updateInput({ timeText: text })}
            className={isLargeText ? 'w-full' : 'w-2/5'}
          />
        </View>
        {meridiem && (
          <SegmentedControl
            accessibilityLabel={t('finds.form.origin.meridiem')}
            options={MERIDIEMS.map((value) => ({ value, label: t(`finds.form.origin.${value}`) }))}
            value={meridiem}
            onChange={(value) => updateInput({ meridiem: value })}
          />
        )}
        {isCalendarOpen && (
          <DatePicker
            date={date}
            onChange={(nextDate) => updateInput({ date: nextDate })}
            onClose={() => setIsCalendarOpen(false)}
          />
        )}
        <View className="gap-2">
          <SettingsRow
            icon="footsteps-outline"
            label={t('finds.form.origin.hunt')}
            value={hunt ? getHuntTitle(hunt) : t('finds.form.origin.noHunt')}
            onPress={() => flow.switchModal('hunt')}
          />
          <SettingsRow
            icon="map-outline"
            label={t('finds.form.origin.site')}
            value={site?.name ?? t('finds.form.origin.noSite')}
            onPress={() => flow.switchModal('site')}
          />
        </View>
        <DiscardChangesDialog {...guard.dialogProps} />
      </Sheet>
      <HuntPickerSheet
        {...flow.getModalProps('hunt')}
        huntId={origin.huntId}
        atMs={Date.parse(origin.createdAt)}
        onSelect={(huntId) => closePicker({ huntId })}
        onClose={() => closePicker()}
      />
      <SitePickerSheet
        {...flow.getModalProps('site')}
        siteId={origin.siteId}
        onSelect={(nextSite) => closePicker({ siteId: nextSite?.id ?? null })}
        onClose={() => closePicker()}
      />
    </>
  );
}
