import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSummarySharing } from '../../../hooks/permissions/useSummarySharing';
import { joinCaption } from '../../../utils/measureFormatters';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OptionList } from '../../ui/OptionList';
import { Sheet } from '../../ui/Sheet';
import { CONTACT_INPUT_PROPS } from './contactInputProps';
import { ShareConfirmDialog } from './ShareConfirmDialog';

interface ShareSummaryFlowProps {
  hunt: Hunt;
  onClose: () => void;
}

/** The choice of a recipient, then the confirm dialog. It opens when it mounts. */
export function ShareSummaryFlow({ hunt, onClose }: ShareSummaryFlowProps): ReactElement {
  const { t } = useTranslation();
  const { flow, preview, ...sharing } = useSummarySharing(hunt, onClose);
  const landownerOptions = sharing.landownerPermissions.map((permission) => ({
    value: permission.id,
    label: permission.ownerName,
    hint: joinCaption([permission.siteName, permission.ownerContact]),
  }));
  const sharedDate =
    hunt.summarySharedAt && formatLocalTime(hunt.summarySharedAt, hunt.utcOffsetMinutes, 'date');

  return (
    <>
      <Sheet
        {...flow.getModalProps('recipient')}
        title={t('permissions.sharing.summary.action')}
        subtitle={t('permissions.sharing.summary.privacy')}
        footer={
          <Button
            label={t('permissions.sharing.summary.preview')}
            onPress={sharing.reviewMessage}
          />
        }
        onClose={() => flow.endFlow()}
      >
        {sharedDate ? (
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            message={t('permissions.sharing.summary.sharedOn', { date: sharedDate })}
          />
        ) : null}
        {landownerOptions.length > 0 && (
          <OptionList
            accessibilityLabel={t('permissions.sharing.summary.recipient')}
            options={[
              ...landownerOptions,
              { value: null, label: t('permissions.sharing.summary.someoneElse') },
            ]}
            value={sharing.selectedId}
            onChange={sharing.selectLandowner}
          />
        )}
        {sharing.selectedId === null && (
          <TextField
            {...CONTACT_INPUT_PROPS}
            label={t('permissions.sharing.contact.label')}
            hint={t('permissions.sharing.contact.hint')}
            error={sharing.contactError}
            value={sharing.contact}
            onChangeText={sharing.setContact}
            onSubmitEditing={sharing.reviewMessage}
          />
        )}
      </Sheet>
      {preview && (
        <ShareConfirmDialog
          {...flow.getModalProps('confirm')}
          {...preview}
          title={t('permissions.sharing.summary.title')}
          isPending={sharing.isSending}
          canCancel
          onConfirm={sharing.sendSummary}
          onClose={() => (sharing.isSending ? flow.endFlow() : flow.switchModal('recipient'))}
        />
      )}
    </>
  );
}
