import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Share } from 'react-native';

import { hasNativeErrorCode } from '../../../utils/hasNativeErrorCode';
import type { ShareSheet } from '../shareSheet';

/** Expo's code for `MissingSMSAppException`. Android's `isAvailableAsync` checks only the radio. */
const MISSING_SMS_APP_CODE = 'ERR_MISSING_SM_SAPP';

export const expoShareSheet: ShareSheet = {
  async shareMessage({ target, subject, body }) {
    // iOS has no mail composer until an account is set up in Apple's Mail app.
    if (target.channel === 'mail' && (await MailComposer.isAvailableAsync())) {
      const recipients = [target.address];
      const { status } = await MailComposer.composeAsync({ recipients, subject, body });
      const { CANCELLED, SAVED } = MailComposer.MailComposerStatus;
      return status === CANCELLED || status === SAVED ? 'dismissed' : 'shared';
    }
    if (target.channel === 'sms' && (await SMS.isAvailableAsync())) {
      try {
        const { result } = await SMS.sendSMSAsync(target.address, body);
        return result === 'cancelled' ? 'dismissed' : 'shared';
      } catch (error) {
        if (!hasNativeErrorCode(error, MISSING_SMS_APP_CODE)) throw error;
      }
    }
    // Android reads the subject from `title`, and iOS from the options.
    const { action } = await Share.share({ title: subject, message: body }, { subject });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },

  shareFile: ({ uri, fileName, mimeType }) =>
    Sharing.shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
