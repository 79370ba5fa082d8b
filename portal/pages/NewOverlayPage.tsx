import { OVERLAY_LIMITS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayEditor } from '../components/editor/OverlayEditor';
import { PageLayout } from '../components/layout/PageLayout';
import { ImageDropZone } from '../components/overlays/ImageDropZone';
import { UploadProgress } from '../components/overlays/UploadProgress';
import { Notice } from '../components/ui/Notice';
import { useImageUpload } from '../hooks/useImageUpload';
import { describeError } from '../i18n/describeError';

export function NewOverlayPage(): ReactElement {
  const { t } = useTranslation();
  const { upload, sentFraction, cancelUpload } = useImageUpload();

  if (upload.isSuccess) {
    const name = upload.variables.name.replace(/\.\w+$/, '');
    return <OverlayEditor draft={{ ...upload.data, name }} />;
  }

  return (
    <PageLayout>
      <div className="mx-auto flex max-w-3xl flex-col gap-5">
        <h1 className="text-3xl sm:text-4xl">{t('upload.title')}</h1>
        {upload.isError && (
          <Notice
            title={t('upload.refused', { fileName: upload.variables.name })}
            message={describeError(upload.error)}
          />
        )}
        {upload.isPending ? (
          <UploadProgress
            fileName={upload.variables.name}
            sentFraction={sentFraction}
            onCancel={cancelUpload}
          />
        ) : (
          <ImageDropZone onSelect={upload.mutate} />
        )}
        <p className="text-center text-sm text-secondary">{t('upload.tip', OVERLAY_LIMITS)}</p>
      </div>
    </PageLayout>
  );
}
