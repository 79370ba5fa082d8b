import { MAP_SPRITES } from '@furrow/mobile/adapters/map/mapSprites';
import { Asset } from 'expo-asset';

interface Sprite {
  name: string;
  image: HTMLImageElement;
}

let spritesPromise: Promise<Sprite[]> | undefined;

async function loadSprite([name, assetId]: [string, number]): Promise<Sprite> {
  const image = new Image();
  image.src = Asset.fromModule(assetId).uri;
  await image.decode();
  return { name, image };
}

/** Loads `MAP_SPRITES` once for all maps. */
export function loadSprites(): Promise<Sprite[]> {
  spritesPromise ??= Promise.all(Object.entries(MAP_SPRITES).map(loadSprite));
  return spritesPromise;
}
