/** The categories of collected data. `ios.privacyManifests` in app.json declares the same ones. */
export const DATA_CATEGORIES = [
  { name: 'location', icon: 'location-outline' },
  { name: 'userContent', icon: 'images-outline' },
  { name: 'contactInfo', icon: 'mail-outline' },
  { name: 'identifiers', icon: 'finger-print-outline' },
  { name: 'purchases', icon: 'card-outline' },
  { name: 'usageData', icon: 'sync-outline' },
  { name: 'diagnostics', icon: 'pulse-outline' },
] as const;

export const DATA_RECIPIENTS = [
  { name: 'landowners', icon: 'people-outline' },
  { name: 'mapbox', icon: 'map-outline' },
  { name: 'wearOs', icon: 'watch-outline' },
  { name: 'stores', icon: 'storefront-outline' },
] as const;
