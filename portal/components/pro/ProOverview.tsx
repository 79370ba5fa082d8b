import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '../layout/PageLayout';
import { FeatureGrid } from './FeatureGrid';
import { OverlayIllustration } from './OverlayIllustration';

interface ProOverviewProps {
  title?: string;
  message?: string;
  /** What the visitor can do next. */
  children: ReactNode;
}

export function ProOverview({ title, message, children }: ProOverviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PageLayout>
      <section className="grid items-center gap-10 md:grid-cols-2 lg:grid-cols-[5fr_6fr] lg:gap-20 lg:pt-6">
        <div>
          <h1 className="text-4xl lg:text-6xl">{title ?? t('landing.title')}</h1>
          <p className="mt-4 text-lg text-secondary">{message ?? t('landing.message')}</p>
          <div className="mt-8 flex flex-col gap-3">{children}</div>
        </div>
        <OverlayIllustration />
      </section>
      <section className="mt-16 lg:mt-24">
        <h2 className="mb-6 text-2xl sm:text-3xl">{t('features.title')}</h2>
        <FeatureGrid />
        <p className="mt-8 text-center text-secondary">{t('features.footnote')}</p>
      </section>
    </PageLayout>
  );
}
