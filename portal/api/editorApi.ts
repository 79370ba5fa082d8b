import { PORTAL_PATH, portalSitesSchema, type PortalSite } from '@furrow/core';
import type { StyleSpecification } from 'maplibre-gl';
import { z } from 'zod';

import { sendRequest } from './httpClient';
import { fetchImage } from './overlayApi';

/** MapLibre validates the rest. */
const mapStyleSchema = z.custom<StyleSpecification>(
  (style) => z.object({ version: z.literal(8) }).safeParse(style).success,
);

export interface EditorImage {
  blob: Blob;
  width: number;
  height: number;
}

export interface EditorResources {
  image: EditorImage;
  mapStyle: StyleSpecification;
  sites: PortalSite[];
}

async function fetchEditorImage(imageKey: string): Promise<EditorImage> {
  const blob = await fetchImage('images', imageKey);
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  bitmap.close();
  return { blob, width, height };
}

export async function fetchEditorResources(imageKey: string): Promise<EditorResources> {
  const [image, mapStyle, { sites }] = await Promise.all([
    fetchEditorImage(imageKey),
    sendRequest({ url: `${PORTAL_PATH}/api/map-style` }, mapStyleSchema),
    sendRequest({ url: `${PORTAL_PATH}/api/sites` }, portalSitesSchema),
  ]);
  return { image, mapStyle, sites };
}
