import type { Hunt, Permission } from '@furrow/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareMessage } from '../../adapters/shareSheet/shareSheet';
import {
  getLandownerRecipient,
  listLandownerPermissions,
  parseShareTarget,
} from '../../services/permissions/sharing/recipients';
import type { RecipientChoice } from '../../services/permissions/sharing/sharingService';
import { buildSummaryMessage } from '../../utils/permissions/shareMessages';
import { useAsyncAction } from '../useAsyncAction';
import { useFormatters } from '../useFormatters';
import { useModalFlow, type ModalFlow } from '../useModalFlow';
import { useHuntRecords, useRecords } from '../useRecords';
import { useAccount } from '../useServices';
import { useShareResultToast } from './useShareResultToast';

interface SummarySharing {
  flow: ModalFlow<'recipient' | 'confirm'>;
  landownerPermissions: Permission[];
  /** Null selects the typed `contact`. */
  selectedId: string | null;
  contact: string;
  contactError: string | undefined;
  /** Null while `contact` is selected and invalid. */
  preview: { recipientName: string; message: ShareMessage } | null;
  isSending: boolean;
  selectLandowner: (permissionId: string | null) => void;
  setContact: (contact: string) => void;
  reviewMessage: () => void;
  sendSummary: () => void;
}

export function useSummarySharing(hunt: Hunt, onClose: () => void): SummarySharing {
  const { t } = useTranslation();
  const { sharingService } = useAccount();
  const formatters = useFormatters();
  const showResultToast = useShareResultToast('summary');
  const finds = useHuntRecords('find', hunt.id);
  const landownerPermissions = listLandownerPermissions(
    useRecords('permission'),
    hunt.permissionId,
  );
  const flow = useModalFlow<'recipient' | 'confirm'>('recipient', onClose);
  const { recipientChoicesByHuntId } = sharingService;
  const [choice, setChoice] = useState(
    recipientChoicesByHuntId.get(hunt.id) ?? { selectedId: hunt.permissionId, contact: '' },
  );
  const { selectedId, contact } = choice;
  const [isSubmitted, setIsSubmitted] = useState(false);

  const permission = landownerPermissions.find(({ id }) => id === selectedId);
  const typedTarget = parseShareTarget(contact);
  const typedRecipient = typedTarget && { name: '', target: typedTarget };
  const recipient = permission ? getLandownerRecipient(permission) : typedRecipient;
  const preview = recipient && {
    recipientName: recipient.name,
    message: buildSummaryMessage(hunt, finds, recipient, formatters),
  };

  const [sendSummary, isSending] = useAsyncAction(
    'sendHuntSummary',
    async () => {
      if (!preview) return;
      const result = await sharingService.sendHuntSummary(hunt.id, preview.message);
      flow.endFlow(() => showResultToast(result));
    },
    t('permissions.sharing.summary.failed'),
  );

  function changeChoice(changes: Partial<RecipientChoice>): void {
    const nextChoice = { ...choice, ...changes };
    recipientChoicesByHuntId.set(hunt.id, nextChoice);
    setChoice(nextChoice);
  }

  return {
    flow,
    landownerPermissions,
    selectedId: permission?.id ?? null,
    contact,
    contactError:
      isSubmitted && !typedTarget ? t('permissions.sharing.contact.invalid') : undefined,
    preview,
    isSending,
    selectLandowner: (permissionId) => changeChoice({ selectedId: permissionId }),
    setContact: (text) => changeChoice({ contact: text }),
    sendSummary,
    reviewMessage() {
      setIsSubmitted(true);
      if (preview) flow.switchModal('confirm');
    },
  };
}
