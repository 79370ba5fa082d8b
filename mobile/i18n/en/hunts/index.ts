import { live } from './live';
import { recording } from './recording';

export const hunts = {
  recording,
  live,
  unnamed: { morning: 'Morning hunt', afternoon: 'Afternoon hunt', evening: 'Evening hunt' },
  findCount_zero: 'No finds',
  findCount_one: '{{count}} find',
  findCount_other: '{{count}} finds',
  flagCount_one: '{{count}} flag',
  flagCount_other: '{{count}} flags',
  figures: {
    duration: 'Duration',
    distance: 'Distance',
    covered: 'Covered',
    perHour: '{{unit}} per hour',
    trash: 'Trash out',
    items_one: 'item',
    items_other: 'items',
    atLeast: '{{value}}+',
    unavailable: '–',
  },
  summary: {
    overline: 'Hunt complete · {{day}}',
    close: 'Close summary',
    inTheField: 'In the field',
    activities: {
      active: 'Active {{duration}}',
      idle: 'Idle {{duration}}',
      unrecorded: 'Not recorded {{duration}}',
    },
    noFinds: 'No finds this time.',
    viewHunt: 'View hunt',
  },
  heatmap: { label: 'Heatmap of the ground you covered', legend: '1 to 4+ passes', north: 'N' },
  guide: {
    title: 'About these figures',
    ring: {
      title: 'Active and idle',
      message:
        'The ring is your hunt, clockwise from the top. Two minutes or more in one spot is idle, digging included. Drives and gaps in GPS are not recorded, and pauses are left out.',
    },
    area: {
      title: 'Covered is an estimate',
      message:
        'It is the ground within {{sweep}} of your trail, counted once. GPS can’t tell close lanes apart, so careful gridding reads low.',
    },
    efficiency: {
      title: 'Per hour',
      message: 'Ground covered divided by active time. It needs at least a minute of detecting.',
    },
    heatmap: {
      title: 'Heatmap',
      message: 'The brighter a square, the more often you passed over it.',
    },
    trash: {
      title: 'Trash out',
      message:
        'The weights you entered. A + means some trash wasn’t weighed. With no weights, items are counted.',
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
    noEvents: 'No finds or flags on this hunt.',
  },
  replay: { play: 'Play replay', pause: 'Pause replay', position: 'Replay time' },
  unfinished: {
    title: 'This hunt isn’t over',
    message: 'End it on the map to get its summary and replay.',
    action: 'Go to the map',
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
    message_zero: 'Its trail, flags and notes are deleted for good.',
    message_one: 'Its trail, flags and notes are deleted for good. Its find is kept in History.',
    message_other:
      'Its trail, flags and notes are deleted for good. Its {{count}} finds are kept in History.',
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
