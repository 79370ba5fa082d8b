import { countFinds, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHuntRecords } from '../../../hooks/useRecords';
import { useAdapters } from '../../../hooks/useServices';
import { formatVisitDate } from '../../../utils/sites/siteTexts';
import { Button } from '../../ui/Button';
import { SettingsRow } from '../../ui/SettingsRow';

const INITIAL_VISIT_COUNT = 5;

export function SiteVisits({ visits }: { visits: readonly Hunt[] }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_VISIT_COUNT);

  return (
    <>
      {visits.slice(0, rowCount).map((hunt) => (
        <VisitRow key={hunt.id} hunt={hunt} />
      ))}
      {visits.length > rowCount && (
        <Button
          variant="text"
          size="compact"
          label={t('sites.page.allVisits', { count: visits.length })}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </>
  );
}

function VisitRow({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const findCount = countFinds(useHuntRecords('find', hunt.id));
  return (
    <SettingsRow
      icon="footsteps-outline"
      label={formatVisitDate(hunt, clock.getNowMs())}
      value={t('hunts.findCount', { count: findCount })}
      onPress={() => router.push(`/hunt/${hunt.id}`)}
    />
  );
}
