import type { Overlay } from '@furrow/core';
import { useQuery } from '@tanstack/react-query';
import { Image, Trash2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { fetchImage } from '../../api/overlayApi';
import { BlobImage } from '../ui/BlobImage';
import { IconButton } from '../ui/IconButton';
import { DeleteOverlayDialog } from './DeleteOverlayDialog';

export function OverlayCard({ overlay }: { overlay: Overlay }): ReactElement {
  const { t } = useTranslation();
  const { id, name, imageKey, opacity, updatedAt } = overlay;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { data: thumbnail } = useQuery({
    queryKey: ['thumbnail', imageKey],
    queryFn: () => fetchImage('thumbnails', imageKey),
    staleTime: Infinity,
  });

  return (
    <li className="relative min-w-0 rounded-card border border-accent/30 bg-card-glow from-glow-accent/20 p-2 transition-colors hover:border-accent/70">
      <div className="grid aspect-[8/5] place-items-center overflow-hidden rounded-tile bg-surface">
        {thumbnail ? (
          <BlobImage blob={thumbnail} className="w-full" />
        ) : (
          <Image size={32} className="text-placeholder" />
        )}
      </div>
      <div className="flex items-center gap-3 p-3">
        <div className="min-w-0 grow">
          <h2 className="line-clamp-2 text-xl">
            <Link
              to={`/overlays/${id}`}
              aria-label={t('list.edit', { name })}
              className="outline-none after:absolute after:inset-0 after:rounded-card after:ring-primary focus-visible:after:ring-2"
            >
              {name}
            </Link>
          </h2>
          <p className="text-sm text-secondary">
            {t('list.details', { opacity, updatedAt: new Date(updatedAt) })}
          </p>
        </div>
        <IconButton
          icon={Trash2}
          label={t('list.delete', { name })}
          onClick={() => setIsConfirmingDeletion(true)}
        />
      </div>
      {isConfirmingDeletion && (
        <DeleteOverlayDialog overlay={overlay} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </li>
  );
}
