import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContributionSample } from '../../components/contributions/ContributionSample';
import { ContributionSwitch } from '../../components/contributions/ContributionSwitch';
import { WithdrawalNotice } from '../../components/contributions/WithdrawalNotice';
import { PageIntroduction } from '../../components/layout/PageIntroduction';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ParagraphSection } from '../../components/ui/ParagraphSection';

export default function ContributionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen glowTone="success" header={<ScreenHeader title={t('contributions.title')} />}>
      <PageIntroduction
        icon="earth-outline"
        tone="success"
        title={t('contributions.headline')}
        message={t('contributions.introduction')}
      />
      <ContributionSwitch />
      <WithdrawalNotice />
      <ParagraphSection
        title={t('contributions.withdrawal.heading')}
        tone="success"
        paragraphs={[
          {
            icon: 'arrow-undo-outline',
            title: t('contributions.withdrawal.title'),
            message: t('contributions.withdrawal.message'),
          },
        ]}
      />
      <ContributionSample />
    </ScrollScreen>
  );
}
