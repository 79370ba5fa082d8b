export * from './glyphs';
export * from './logo';
export * from './mapSprites';
export * from './overlayScene';
export * from './tokens';
