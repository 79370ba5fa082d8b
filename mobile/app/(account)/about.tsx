import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppIdentity } from '../../components/more/about/AppIdentity';
import { SettingsSection } from '../../components/more/SettingsSection';
import { ParagraphSection } from '../../components/ui/ParagraphSection';
import { ValueTable } from '../../components/ui/ValueTable';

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
    title: t(`more.about.principles.${name}.title`),
    message: t(`more.about.principles.${name}.message`),
  }));
  const credits = CREDIT_NAMES.map((name) => ({
    label: t(`more.about.credits.${name}.label`),
    value: t(`more.about.credits.${name}.value`),
  }));

  return (
    <ScrollScreen glowTone="accent" header={<ScreenHeader title={t('more.about.title')} />}>
      <AppIdentity />
      <ParagraphSection
        title={t('more.about.principlesTitle')}
        tone="accent"
        paragraphs={principles}
      />
      <SettingsSection title={t('more.about.creditsTitle')}>
        <ValueTable rows={credits} />
      </SettingsSection>
    </ScrollScreen>
  );
}
