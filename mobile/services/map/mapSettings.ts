import { GRID_SIZES_M } from '@furrow/core';
import { z } from 'zod';

export const BASE_STYLES = ['satellite', 'outdoors'] as const;

export const mapSettingsSchema = z.object({
  baseStyle: z.enum(BASE_STYLES).default('satellite'),
  gridSizeM: z.literal(GRID_SIZES_M).default(10),
  isGridVisible: z.boolean().default(false),
  isLiveHeatmapVisible: z.boolean().default(false),
  isHuntDetailHeatmapVisible: z.boolean().default(false),
  areEarlierHuntsVisible: z.boolean().default(true),
  isTrashVisible: z.boolean().default(false),
  arePermissionsVisible: z.boolean().default(true),
});

export type MapSettings = z.infer<typeof mapSettingsSchema>;
