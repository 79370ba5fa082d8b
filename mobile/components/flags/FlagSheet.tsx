import type { Flag } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlagCaption } from '../../hooks/flags/useFlagCaption';
import { useFlagSheet } from '../../hooks/flags/useFlagSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DetailRow } from '../ui/DetailRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

interface FlagSheetProps {
  flag: Flag;
  onClose: () => void;
}

export function FlagSheet({ flag, onClose }: FlagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  const caption = useFlagCaption(flag, 'dateTime');
  const { flow, ...sheet } = useFlagSheet(flag, onClose);

  const footer = (
    <View className="flex-row flex-wrap items-center gap-2">
      {sheet.isDirty ? (
        <Button
          label={t('hunts.flag.saveNote')}
          isLoading={sheet.isSaving}
          onPress={sheet.saveNote}
          className="grow"
        />
      ) : (
        <IconButton
          icon="trash-outline"
          variant="secondary"
          color="error"
          label={t('hunts.flag.delete')}
          onPress={() => flow.switchModal('delete')}
          className="h-[52px] w-[52px]"
        />
      )}
      <Button
        label={t('hunts.flag.logAsFind')}
        icon="other"
        variant={sheet.isDirty ? 'secondary' : 'accent'}
        onPress={sheet.logAsFind}
        className="max-w-full grow"
      />
    </View>
  );

  return (
    <>
      <Sheet
        {...flow.getModalProps('details')}
        title={t('hunts.flag.title')}
        subtitle={caption}
        footer={footer}
        onClose={sheet.requestClose}
      >
        <ControlledTextField
          control={sheet.control}
          name="note"
          label={t('hunts.flag.note')}
          placeholder={t('hunts.flag.notePlaceholder')}
          multiline
        />
        <DetailRow
          icon="location-outline"
          iconColor="flag"
          label={t('hunts.flag.position')}
          value={formatFindspot(flag)}
        />
        <DiscardChangesDialog {...sheet.discardDialogProps} />
      </Sheet>
      <ConfirmDialog
        {...flow.getModalProps('delete')}
        isDestructive
        icon="trash-outline"
        title={t('hunts.flag.deleteTitle')}
        message={t('hunts.flag.deleteMessage')}
        confirmLabel={t('common.delete')}
        isPending={sheet.isDeleting}
        onConfirm={sheet.deleteFlag}
        onClose={() => flow.switchModal('details')}
      />
    </>
  );
}
