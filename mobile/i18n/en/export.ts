export const exportTexts = {
  title: 'Export everything',
  idle: {
    title: 'Yours to keep',
    message: 'One zip that opens without Furrow. It’s made on this phone, so it needs no signal.',
    downloadMessage:
      'One zip that opens without Furrow. Some files have to download first, so Wi-Fi is best.',
  },
  running: { title: 'Packing your export', message: 'Keep this screen open until it’s done.' },
  ready: {
    title: 'Your export is ready',
    message: 'Save it somewhere safe, or send it to your computer.',
  },
  empty: {
    title: 'Nothing to export yet',
    message: 'Record a hunt or log a find, then come back for your copy.',
    action: 'Go to the map',
  },
  contents: {
    title: 'In the zip',
    finds: {
      label_one: '1 find',
      label_other: '{{amount}} finds',
      hint: 'A spreadsheet with findspots',
    },
    hunts: {
      label_one: '1 hunt',
      label_other: '{{amount}} hunts',
      hint: 'Trails, finds and flags for map apps',
    },
    photos: {
      label_one: '1 photo',
      label_other: '{{amount}} photos',
      hint: 'Named by find number',
    },
    records: { label: 'Every record', hint: 'Sites, permissions and settings too' },
  },
  includePhotos: 'Include photos',
  batches: {
    title: 'Photos from',
    hint: 'Too many photos for one zip, so export them a year at a time. Each zip has all your records.',
    part: '{{year}}, part {{partNumber}}',
  },
  privacy: 'It holds your exact findspots. Share it with care.',
  start: 'Create export',
  share: 'Save or share',
  shareFailed: 'Couldn’t open the share sheet. Try again.',
  percent: '{{percent}}%',
  kilobytes: '{{amount}} KB',
  megabytes: '{{amount}} MB',
  cancelled: { title: 'Export canceled', message: 'Your hunts and finds are untouched.' },
  failed: {
    title: 'Couldn’t finish the export',
    message: 'Free up some space on your phone, or leave out the photos, and try again.',
  },
  tooLarge: {
    title: 'Too much for one zip',
    message: 'A zip holds up to 4 GB. Leave out the photos to export everything else.',
  },
  notSynced:
    'This phone hasn’t finished its first sync, so earlier hunts and finds may be missing.',
  missing: {
    image_one: '1 photo isn’t on this phone',
    image_other: '{{count}} photos aren’t on this phone',
    track_one: '1 trail isn’t on this phone',
    track_other: '{{count}} trails aren’t on this phone',
    message:
      'The zip lists what couldn’t be downloaded. Check your signal and free space, sync your phones, then export again.',
    action: 'Open Sync',
  },
  flagName: 'Flag',
  readme: {
    contents: `Your Furrow export

finds.csv     Your finds, for a spreadsheet. Grid references cover Great Britain.
hunts/        A GPX file for each hunt: its trail, finds and flags.
photos/       Your photos, named by find number, if you included them.
media/        Each hunt's raw GPS log and, with the photos, your permission photos and map overlays.
records.json  Every record in full, including sites, permissions and settings.

Measurements are metric. Latitude and longitude are WGS 84.
`,
    missing: 'These files weren’t on the phone and couldn’t be downloaded:',
  },
} as const;
