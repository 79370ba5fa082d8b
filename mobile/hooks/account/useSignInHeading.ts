import { useTranslation } from 'react-i18next';

import { formatRestoreDeadline } from '../../utils/account/authTexts';
import { useAdapters } from '../useServices';
import { useSession } from '../useSession';

interface SignInHeading {
  title: string;
  message: string;
  /** Null unless the open account is deleted. */
  deletionStatus: 'restorable' | 'purged' | null;
}

export function useSignInHeading(): SignInHeading {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const session = useSession();

  if (session.status !== 'expired' || !session.restorableUntil) {
    const textKey = session.status === 'expired' ? 'account.auth.expired' : 'account.auth.signIn';
    return { title: t(`${textKey}.title`), message: t(`${textKey}.message`), deletionStatus: null };
  }

  const title = t('account.auth.deleted.title');
  const deadlineMs = Date.parse(session.restorableUntil);
  if (deadlineMs <= clock.getNowMs()) {
    return { title, message: t('account.auth.deleted.purgedMessage'), deletionStatus: 'purged' };
  }
  const deadline = formatRestoreDeadline(deadlineMs, clock);
  return {
    title,
    message: t('account.auth.deleted.message', { deadline }),
    deletionStatus: 'restorable',
  };
}
