import { isTrash, type SiteSummary } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useServices';
import { formatFindRate, formatVisitDate } from '../../utils/sites/siteTexts';
import { HistoryCard } from '../history/HistoryCard';
import { SiteThumbnail } from './SiteThumbnail';

export function SiteCard({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const { site, visits, findsPerHour } = summary;
  const finds = summary.finds.filter((find) => !isTrash(find));
  const [lastVisit] = visits;
  const visitCount = t('sites.visitCount', { count: visits.length });
  const overline = lastVisit
    ? t('sites.list.lastVisit', { date: formatVisitDate(lastVisit, clock.getNowMs()) })
    : visitCount;
  const figures: string[] = lastVisit ? [visitCount] : [];
  if (findsPerHour !== null)
    figures.push(t('sites.findRate', { rate: formatFindRate(findsPerHour) }));

  return (
    <HistoryCard
      overline={overline}
      title={site.name}
      figures={figures}
      finds={finds}
      thumbnail={<SiteThumbnail summary={summary} />}
      onPress={() => router.navigate(`/site/${site.id}`)}
    />
  );
}
