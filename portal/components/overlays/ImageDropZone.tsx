import { OVERLAY_IMAGE_FORMATS, OVERLAY_LIMITS } from '@furrow/core';
import { ImageUp } from 'lucide-react';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getButtonClasses } from '../ui/Button';

const ACCEPTED_TYPES = OVERLAY_IMAGE_FORMATS.map((format) => `image/${format}`).join();

/** A transparent file input covers the zone, and takes both clicks and drops. */
export function ImageDropZone({ onSelect }: { onSelect: (file: File) => void }): ReactElement {
  const { t } = useTranslation();
  const [isDragOver, setIsDragOver] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onSelect(file);
    // Selecting the same file again must fire another event.
    target.value = '';
  }

  return (
    <div
      className={`relative flex sm:min-h-96 flex-col items-center justify-center rounded-card border-2 border-dashed bg-card-glow p-6 text-center has-[:focus-visible]:border-primary ${isDragOver ? 'border-accent from-glow-accent/40' : 'border-accent/30 from-glow-accent/20 hover:border-accent/70'}`}
    >
      <ImageUp size={56} strokeWidth={1.25} className="text-accent" />
      <h2 className="mt-5 text-2xl">{t('upload.prompt')}</h2>
      <p className="mb-7 mt-2 text-secondary">{t('upload.limits', OVERLAY_LIMITS)}</p>
      <span aria-hidden className={getButtonClasses()}>
        {t('upload.choose')}
      </span>
      <input
        type="file"
        accept={ACCEPTED_TYPES}
        aria-label={t('upload.choose')}
        onChange={handleChange}
        onDragEnter={() => setIsDragOver(true)}
        onDragLeave={() => setIsDragOver(false)}
        onDrop={() => setIsDragOver(false)}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
      />
    </div>
  );
}
