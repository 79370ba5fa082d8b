import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FindFilter } from '../../utils/history/findRows';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Keeps the message above the keyboard. */
const NO_RESULTS_CLASSES = '-mt-3 justify-start py-0';

export function NoHunts(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration="noHunts"
      className="py-0"
      title={t('history.noHunts.title')}
      message={t('history.noHunts.message')}
    >
      <Button label={t('history.noHunts.action')} onPress={() => router.navigate('/')} />
      <Button
        variant="text"
        size="compact"
        label={t('history.noHunts.import')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function NoFinds(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration="noFinds"
      className="py-0"
      title={t('history.noFinds.title')}
      message={t('history.noFinds.message')}
    >
      <Button label={t('history.noFinds.action')} onPress={() => router.push('/log-find')} />
    </EmptyState>
  );
}

export function NoMatchingHunts(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('history.noResults.huntsTitle')}
      message={t('history.noResults.huntsMessage')}
      className={NO_RESULTS_CLASSES}
    />
  );
}

interface NoMatchingFindsProps {
  filter: FindFilter;
  hasQuery: boolean;
  onClearFilter: () => void;
}

export function NoMatchingFinds({
  filter,
  hasQuery,
  onClearFilter,
}: NoMatchingFindsProps): ReactElement {
  const { t } = useTranslation();

  function getTexts(): { title: string; message: string } {
    if (filter === 'toReport' && !hasQuery) {
      return {
        title: t('history.nothingToReport.title'),
        message: t('history.nothingToReport.message'),
      };
    }
    const title = t('history.noResults.findsTitle');
    if (!filter) return { title, message: t('history.noResults.findsMessage') };
    const filterName = t(
      filter === 'toReport'
        ? 'compliance.report.statuses.to_report'
        : `finds.categories.singular.${filter}`,
    );
    return { title, message: t('history.noResults.filterMessage', { filterName }) };
  }

  return (
    <EmptyState {...getTexts()} illustration="noResults" className={NO_RESULTS_CLASSES}>
      {filter && (
        <Button
          label={t('history.noResults.clearCategory')}
          variant="secondary"
          onPress={onClearFilter}
        />
      )}
    </EmptyState>
  );
}
