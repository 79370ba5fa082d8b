import { hasPosition, type Flag } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlagCaption } from '../../hooks/flags/useFlagCaption';
import { useFlagSheet } from '../../hooks/flags/useFlagSheet';
import { useRecord } from '../../hooks/useRecords';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { SectionHeading } from '../ui/SectionHeading';
import { Sheet } from '../ui/Sheet';
import { StatusPill } from '../ui/StatusPill';
import { FlagOutcomeButtons } from './FlagOutcomeButtons';
import { FlagPositionRow } from './FlagPositionRow';

const OUTCOME_TONES = { find: 'accent', trash: 'trash', nothing: 'neutral' } as const;

interface FlagSheetProps {
  flag: Flag;
  onClose: () => void;
}

export function FlagSheet({ flag: initialFlag, onClose }: FlagSheetProps): ReactElement {
  const { t } = useTranslation();
  // Only the position is live, so that the sheet keeps its content while it closes.
  const { lat, lon, accuracyM } = useRecord('flag', initialFlag.id) ?? initialFlag;
  const flag = { ...initialFlag, lat, lon, accuracyM };
  const caption = useFlagCaption(flag, 'dateTime');
  const { flow, ...sheet } = useFlagSheet(flag, onClose);

  const footer = (
    <View className="flex-row flex-wrap items-center gap-2">
      {sheet.isDirty ? (
        <Button
          label={t('flags.saveNote')}
          isLoading={sheet.isSaving}
          onPress={sheet.saveNote}
          className="grow"
        />
      ) : (
        <IconButton
          icon="trash-outline"
          variant="secondary"
          color="error"
          label={t('flags.delete')}
          onPress={() => flow.switchModal('delete')}
          className="h-[52px] w-[52px]"
        />
      )}
      {flag.outcome && (
        <Button
          label={t('flags.reopen')}
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={sheet.reopenFlag}
          className="max-w-full grow"
        />
      )}
      {!flag.outcome && hasPosition(flag) && (
        <Button
          label={t('flags.guidance.start')}
          icon="navigate"
          variant={sheet.isDirty ? 'secondary' : 'flag'}
          onPress={sheet.goToFlag}
          className="max-w-full grow"
        />
      )}
    </View>
  );

  return (
    <>
      <Sheet
        {...flow.getModalProps('details')}
        title={t('flags.title', { flagNumber: flag.flagNumber })}
        subtitle={caption}
        footer={footer}
        onClose={sheet.requestClose}
      >
        {flag.outcome ? (
          <StatusPill
            icon="checkmark"
            label={t(`flags.outcomes.${flag.outcome}.status`)}
            tone={OUTCOME_TONES[flag.outcome]}
          />
        ) : (
          <View className="gap-2">
            <SectionHeading title={t('flags.outcomeQuestion')} />
            <View className="flex-row flex-wrap gap-2">
              <FlagOutcomeButtons placement="sheet" onSelect={sheet.selectOutcome} />
            </View>
          </View>
        )}
        <ControlledTextField
          control={sheet.control}
          name="note"
          label={t('flags.note')}
          placeholder={t('flags.notePlaceholder')}
          multiline
        />
        <FlagPositionRow flag={flag} />
        <DiscardChangesDialog {...sheet.discardDialogProps} />
      </Sheet>
      <ConfirmDialog
        {...flow.getModalProps('delete')}
        isDestructive
        icon="trash-outline"
        title={t('flags.deleteTitle')}
        message={t('flags.deleteMessage')}
        confirmLabel={t('common.delete')}
        isPending={sheet.isDeleting}
        onConfirm={sheet.deleteFlag}
        onClose={() => flow.switchModal('details')}
      />
    </>
  );
}
