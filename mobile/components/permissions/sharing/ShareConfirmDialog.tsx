import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShareMessage } from '../../../adapters/shareSheet/shareSheet';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import type { ModalProps } from '../../ui/ModalFrame';
import { Text } from '../../ui/Text';

const CHANNEL_ICONS = {
  mail: 'mail-outline',
  sms: 'chatbubble-outline',
  other: 'share-outline',
} as const;

interface ShareConfirmDialogProps extends Omit<ModalProps, 'children'> {
  recipientName: string;
  message: ShareMessage;
  /** Displayed below the title. */
  note?: string;
  isPending: boolean;
  /** Must be true once the composer is open, because `shareMessage` may never settle. */
  canCancel: boolean;
  onConfirm: () => void;
}

/**
 * Shows the recipient and the whole message. Keep it open until the composer has closed, because
 * iOS cannot present the composer while a modal is closing.
 */
export function ShareConfirmDialog({
  recipientName,
  message: { target, subject, body },
  note,
  ...dialogProps
}: ShareConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const address =
    target.channel === 'other' ? t('permissions.sharing.dialog.chooseInApp') : target.address;

  return (
    <ConfirmDialog
      {...dialogProps}
      message={note}
      confirmLabel={t(`permissions.sharing.dialog.confirm.${target.channel}`)}
    >
      <View className="-mx-2 rounded-tile bg-surface">
        <View accessible className="flex-row items-center gap-3 border-b border-divider p-3.5">
          {!isLargeText && <Icon name={CHANNEL_ICONS[target.channel]} size={22} color="accent" />}
          <View className="flex-1">
            <Text variant="bodyBold">{t('permissions.sharing.dialog.to', { recipientName })}</Text>
            <Text variant="footnote">{address}</Text>
          </View>
        </View>
        <View className="gap-2 p-3.5">
          {target.channel !== 'sms' && <Text variant="labelBold">{subject}</Text>}
          {body.split('\n\n').map((paragraph) => (
            <Text key={paragraph} variant="footnote" color="foreground">
              {paragraph}
            </Text>
          ))}
        </View>
      </View>
    </ConfirmDialog>
  );
}
