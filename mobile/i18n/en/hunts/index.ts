import { live } from './live';
import { recording } from './recording';
import { summary } from './summary';
import { trim } from './trim';

export const hunts = {
  recording,
  live,
  summary,
  trim,
  unnamed: { morning: 'Morning hunt', afternoon: 'Afternoon hunt', evening: 'Evening hunt' },
  findCount_zero: 'No finds',
  findCount_one: '{{count}} find',
  findCount_other: '{{count}} finds',
  totals: {
    trash_one: '{{count}} piece of trash',
    trash_other: '{{count}} pieces of trash',
    weighedTrash_zero: '{{weight}} of trash',
    weighedTrash_one: '{{count}} piece of trash, {{weight}}',
    weighedTrash_other: '{{count}} pieces of trash, {{weight}}',
    atLeast: '{{value}}+ {{unit}}',
    openFlags_one: '{{count}}\u00a0flag\u00a0to\u00a0dig',
    openFlags_other: '{{count}}\u00a0flags\u00a0to\u00a0dig',
  },
  figures: {
    duration: 'Duration',
    distance: 'Distance',
    covered: 'Covered',
    unavailable: '–',
  },
  heatmap: { label: 'Heatmap of the ground you covered', legend: '1 to 4+ passes', north: 'N' },
  guide: {
    title: 'About these figures',
    activity: {
      title: 'Active and idle',
      message:
        'Two minutes or more in one spot is idle, digging included. Drives and gaps in GPS are not recorded, and pauses are left out.',
    },
    area: {
      title: 'Covered is an estimate',
      message:
        'It is the ground within {{sweep}} of your trail, counted once. GPS can’t tell close lanes apart, so careful gridding reads low.',
    },
    efficiency: {
      title: 'Ground an hour',
      message: 'Ground covered divided by active time. It needs at least a minute of detecting.',
    },
    heatmap: {
      title: 'Heatmap',
      message: 'The brighter a square, the more often you passed over it.',
    },
    trash: {
      title: 'Trash',
      message:
        'It’s counted apart from finds. Weigh the day’s bag once. Until then, a + means some pieces weren’t weighed.',
    },
  },
  track: {
    noTrail: 'No trail',
    noTrailTitle: 'No trail was recorded',
    noTrailMessage: 'The hunt was very short, or GPS never got a good fix. Open sky helps.',
    missingTitle: 'Full trail not on this phone yet',
    missingMessage: '{{hint}} Meanwhile you’re seeing an outline and totals.',
    failedTitle: 'Couldn’t open the full trail',
    failedMessage: 'You’re seeing an outline and totals. Nothing has been deleted.',
  },
  detail: {
    timeRange: '{{start}} – {{end}}',
    showList: 'Show full list',
    showMap: 'Show map',
    viewSummary: 'View summary',
    addFind: 'Add find',
    showTrash: 'Show trash',
    noEvents: 'No finds or flags on this hunt.',
  },
  replay: { play: 'Play replay', pause: 'Pause replay', position: 'Replay time' },
  reopening: {
    action: 'Resume hunt',
    shortAction: 'Resume',
    missingTrack: 'The trail isn’t on this phone yet. {{hint}}',
    failed: 'Couldn’t resume the hunt. Try again.',
  },
  unfinished: {
    title: 'This hunt isn’t over',
    hint: 'End it on the map to get its summary',
    otherDeviceTitle: 'Still open on another phone',
    otherDeviceMessage:
      'End it there to get its trail and figures. Until then you can view or delete it here, but not edit it.',
  },
  notFound: {
    title: 'This hunt isn’t here',
    message: 'It may have been deleted, here or on another phone. Its finds stay in History.',
    action: 'Open History',
  },
  menu: {
    open: 'Hunt options',
    summary: 'Hunt summary',
    edit: 'Edit name and notes',
    delete: 'Delete hunt',
  },
  deletion: {
    title: 'Delete this hunt?',
    message_zero: 'Its trail, dug flags and notes are deleted for good.',
    message_one:
      'Its trail, dug flags and notes are deleted for good. Its find is kept in History.',
    message_other:
      'Its trail, dug flags and notes are deleted for good. Its {{count}} finds are kept in History.',
    done_zero: 'Hunt deleted',
    done_one: 'Hunt deleted. Its find was kept.',
    done_other: 'Hunt deleted. Its {{count}} finds were kept.',
    failed: 'Couldn’t delete the hunt. Try again.',
  },
  form: {
    title: 'Edit hunt',
    siteName: 'Site name',
    notes: 'Notes',
    notesPlaceholder: 'Ground, weather, what’s left to search…',
    tooLong: 'Use {{maxLength}} characters or fewer.',
  },
  markers: {
    listTitle: '{{markerCount}} at this spot',
    viewFind: 'View find',
  },
} as const;
