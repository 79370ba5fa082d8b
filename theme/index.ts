export * from './glyphs';
export * from './logo';
export * from './overlayScene';
export * from './tokens';
