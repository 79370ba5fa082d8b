import { RESTORE_PERIOD_DAYS } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContributionsRow } from '../../components/contributions/ContributionsRow';
import { PageIntroduction } from '../../components/layout/PageIntroduction';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SettingsSection } from '../../components/more/SettingsSection';
import { ParagraphSection } from '../../components/ui/ParagraphSection';
import { SettingsRow } from '../../components/ui/SettingsRow';
import { DATA_CATEGORIES, DATA_RECIPIENTS } from '../../constants/privacy';

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const categories = DATA_CATEGORIES.map(({ name, icon }) => ({
    icon,
    title: t(`account.privacy.collected.${name}.title`),
    message: t(`account.privacy.collected.${name}.message`),
  }));
  const recipients = DATA_RECIPIENTS.map(({ name, icon }) => ({
    icon,
    title: t(`account.privacy.recipients.${name}.title`),
    message: t(`account.privacy.recipients.${name}.message`),
  }));

  return (
    <ScrollScreen glowTone="info" header={<ScreenHeader title={t('account.privacy.title')} />}>
      <PageIntroduction
        icon="lock-closed-outline"
        tone="info"
        title={t('account.privacy.headline')}
        message={t('account.privacy.introduction')}
      />
      <ParagraphSection
        title={t('account.privacy.collectedTitle')}
        tone="info"
        paragraphs={categories}
      />
      <ParagraphSection
        title={t('account.privacy.recipientsTitle')}
        tone="info"
        paragraphs={recipients}
      />
      <SettingsSection title={t('account.privacy.choicesTitle')}>
        <ContributionsRow />
        <SettingsRow
          icon="person-circle-outline"
          label={t('account.privacy.deleteAccount')}
          hint={t('account.privacy.deleteAccountHint', { days: RESTORE_PERIOD_DAYS })}
          onPress={() => router.navigate('/account')}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
