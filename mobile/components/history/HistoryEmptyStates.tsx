import type { FindCategory } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  category: FindCategory | null;
  onClearCategory: () => void;
}

export function NoMatchingFinds({ category, onClearCategory }: NoMatchingFindsProps): ReactElement {
  const { t } = useTranslation();
  const message = category
    ? t('history.noResults.categoryMessage', {
        category: t(`finds.categories.singular.${category}`),
      })
    : t('history.noResults.findsMessage');

  return (
    <EmptyState
      illustration="noResults"
      title={t('history.noResults.findsTitle')}
      message={message}
      className={NO_RESULTS_CLASSES}
    >
      {category && (
        <Button
          label={t('history.noResults.clearCategory')}
          variant="secondary"
          onPress={onClearCategory}
        />
      )}
    </EmptyState>
  );
}
