export const offline = {
  title: 'Offline areas',
  megabytes: '{{value}}\u00A0MB',
  estimate: 'About {{size}}',
  dimensions: '{{width}} × {{height}}',
  zoomRange: 'Zoom {{minZoom}}–{{maxZoom}}',
  tile: {
    locked: 'With Pro',
    empty: 'None saved yet',
    failed: 'Download failed',
    usage: '{{areaCount}} of {{maxAreaCount}} · {{size}}',
  },
  empty: {
    title: 'No offline areas yet',
    message: 'Download the map of your fields before you go, and it works without signal.',
  },
  usage: {
    totalSizeBytes: 'Space used',
    tilePackCount: 'Ground used',
    exceeded: 'Over',
    maxSize: 'of {{maxSize}}',
    areaCount: '{{areaCount}} of {{maxAreaCount}} areas',
  },
  lapsed: 'Your Pro has ended. You can still delete areas to free up space.',
  add: 'New area',
  status: { downloading: 'Downloading', ready: 'Ready', failed: 'Failed' },
  progressLabel: 'Download of {{name}}',
  percent: '{{percent}}%',
  failure:
    'The download stopped. It carries on when your signal returns. Have signal? Check your free space.',
  retryLabel: 'Try again: {{name}}',
  stillOffline: 'No connection. Try again when you have signal.',
  viewLabel: 'Show {{name}} on the map',
  delete: {
    label: 'Delete {{name}}',
    title: 'Delete this area?',
    message: 'The map of {{name}} will need signal again. Your hunts and finds stay.',
    confirm: 'Delete area',
    failed: 'Couldn’t delete that area. Try again.',
  },
  limits: {
    areaCount: 'You can keep {{maxAreaCount}} areas. Delete one to add another.',
    totalSizeBytes:
      'That’s more than the {{freeSize}} you have left. Frame less ground, or delete an area.',
    tilePackCount:
      'That’s more ground than your areas can cover. Frame less, choose Overview or delete an area.',
  },
  picker: {
    title: 'New offline area',
    hint: 'Fit your fields inside the frame',
    detail: { label: 'Detail', overview: 'Overview', full: 'Full detail' },
    switchStyle: { satellite: 'Use the satellite map', outdoors: 'Use the outdoors map' },
    next: 'Next',
    nameTitle: 'Name this area',
    name: 'Name',
    numberedName: 'Area {{areaNumber}}',
    downloadHint:
      'The size is a rough estimate, so Wi-Fi is best. Close up, the map is less sharp than with signal.',
    download: 'Download',
  },
} as const;
