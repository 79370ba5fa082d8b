import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '../../components/about/AppIdentity';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SettingsSection } from '../../components/more/SettingsSection';
import { ParagraphSection } from '../../components/privacy/ParagraphSection';
import { ValueTable } from '../../components/privacy/ValueTable';

const PRINCIPLES = [
  { name: 'durability', icon: 'cloud-done-outline' },
  { name: 'accuracy', icon: 'analytics-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;
const CREDIT_NAMES = ['maps', 'fonts', 'icons', 'frameworks'] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const principles = PRINCIPLES.map(({ name, icon }) => ({
    icon,
    title: t(`about.principles.${name}.title`),
    message: t(`about.principles.${name}.message`),
  }));
  const credits = CREDIT_NAMES.map((name) => ({
    label: t(`about.credits.${name}.label`),
    value: t(`about.credits.${name}.value`),
  }));

  return (
    <ScrollScreen glowTone="accent" header={<ScreenHeader title={t('about.title')} />}>
      <AppIdentity />
      <ParagraphSection title={t('about.principlesTitle')} tone="accent" paragraphs={principles} />
      <SettingsSection title={t('about.creditsTitle')}>
        <ValueTable rows={credits} />
      </SettingsSection>
    </ScrollScreen>
  );
}
