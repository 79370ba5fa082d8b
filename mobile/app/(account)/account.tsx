import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '../../components/account/AccountCard';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SettingsSection } from '../../components/more/SettingsSection';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      <AccountCard />
      <SettingsSection title={t('account.sections.phone')}>
        <SignOutRow />
      </SettingsSection>
      <SettingsSection title={t('account.sections.leaving')}>
        <DeleteAccountRow />
      </SettingsSection>
    </ScrollScreen>
  );
}
