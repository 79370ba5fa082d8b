import { RESTORE_PERIOD_DAYS } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SettingsSection } from '../../components/more/SettingsSection';
import { ContributionsRow } from '../../components/privacy/ContributionsRow';
import { PageIntroduction } from '../../components/privacy/PageIntroduction';
import { ParagraphSection } from '../../components/privacy/ParagraphSection';
import { SettingsRow } from '../../components/ui/SettingsRow';
import { DATA_CATEGORIES, DATA_RECIPIENTS } from '../../constants/privacy';

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const categories = DATA_CATEGORIES.map(({ name, icon }) => ({
    icon,
    title: t(`privacy.collected.${name}.title`),
    message: t(`privacy.collected.${name}.message`),
  }));
  const recipients = DATA_RECIPIENTS.map(({ name, icon }) => ({
    icon,
    title: t(`privacy.recipients.${name}.title`),
    message: t(`privacy.recipients.${name}.message`),
  }));

  return (
    <ScrollScreen glowTone="info" header={<ScreenHeader title={t('privacy.title')} />}>
      <PageIntroduction
        icon="lock-closed-outline"
        tone="info"
        title={t('privacy.headline')}
        message={t('privacy.introduction')}
      />
      <ParagraphSection title={t('privacy.collectedTitle')} tone="info" paragraphs={categories} />
      <ParagraphSection title={t('privacy.recipientsTitle')} tone="info" paragraphs={recipients} />
      <SettingsSection title={t('privacy.choicesTitle')}>
        <ContributionsRow />
        <SettingsRow
          icon="person-circle-outline"
          label={t('privacy.deleteAccount')}
          hint={t('privacy.deleteAccountHint', { days: RESTORE_PERIOD_DAYS })}
          onPress={() => router.navigate('/account')}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
