import type { EntityTable } from '../entityTable';

export const overlayTable: EntityTable<'overlay'> = {
  tableName: 'overlays',
  columnTypes: {
    name: 'text',
    imageKey: 'text',
    bounds: 'jsonb',
    opacity: 'float8',
    createdAt: 'timestamptz',
  },
  // A push would bypass the checks of Pro access and of the image.
  getRefusalReason: () => 'Overlays change only through /overlays',
};
