import { LoaderCircle } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="status" className="flex flex-col items-center gap-3 py-32 text-secondary">
      <LoaderCircle size={32} className="text-accent motion-safe:animate-spin" />
      {t('common.loading')}
    </div>
  );
}
