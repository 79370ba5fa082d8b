import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { overlaysQuery } from '../api/overlayApi';
import { PageLayout } from '../components/layout/PageLayout';
import { QueryStatusPage } from '../components/layout/QueryStatusPage';
import { OverlayCard } from '../components/overlays/OverlayCard';
import { OverlayIllustration } from '../components/pro/OverlayIllustration';
import { getButtonClasses } from '../components/ui/Button';

export function OverlayListPage(): ReactElement {
  const { t } = useTranslation();
  const overlays = useQuery(overlaysQuery);
  if (!overlays.data) return <QueryStatusPage query={overlays} />;

  const addLink = (
    <Link to="/overlays/new" className={getButtonClasses()}>
      <Plus size={20} />
      {t('list.add')}
    </Link>
  );

  if (overlays.data.length === 0) {
    return (
      <PageLayout>
        <div className="mx-auto flex max-w-sm flex-col text-center sm:pt-10">
          <OverlayIllustration />
          <h1 className="mt-8 text-3xl">{t('list.emptyTitle')}</h1>
          <p className="mb-7 mt-2 text-secondary">{t('list.emptyMessage')}</p>
          {addLink}
        </div>
      </PageLayout>
    );
  }

  return (
    <PageLayout>
      <div className="mb-6 flex justify-between gap-4 max-sm:flex-col sm:mb-8 sm:items-center">
        <div>
          <h1 className="text-3xl sm:text-4xl">{t('list.title')}</h1>
          <p className="mt-2 text-secondary">{t('list.message')}</p>
        </div>
        {addLink}
      </div>
      <ul className="grid gap-4 sm:grid-cols-2 lg:grid-cols-3">
        {overlays.data.map((overlay) => (
          <OverlayCard key={overlay.id} overlay={overlay} />
        ))}
      </ul>
    </PageLayout>
  );
}
