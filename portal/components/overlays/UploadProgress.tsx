import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

interface UploadProgressProps {
  fileName: string;
  sentFraction: number;
  onCancel: () => void;
}

export function UploadProgress({
  fileName,
  sentFraction,
  onCancel,
}: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(sentFraction * 100);

  return (
    <div className="flex min-h-96 flex-col items-center justify-center rounded-card border border-accent/30 bg-card-glow from-glow-accent/30 p-6 text-center">
      <h2 aria-live="polite" className="text-2xl">
        {t(sentFraction < 1 ? 'upload.sending' : 'upload.processing')}
      </h2>
      <p className="mt-2 max-w-full truncate text-secondary">{fileName}</p>
      <div
        role="progressbar"
        aria-label={fileName}
        aria-valuenow={percent}
        className="my-7 h-2 w-full max-w-sm rounded-full bg-selection"
      >
        <div
          className="h-full min-w-2 rounded-full bg-accent motion-safe:transition-[width]"
          style={{ width: `${percent}%` }}
        />
      </div>
      <Button variant="secondary" onClick={onCancel}>
        {t('common.cancel')}
      </Button>
    </div>
  );
}
