export const live = {
  idle: {
    title: 'Where to today?',
    firstHuntHint: 'Start a hunt and pocket your phone. Furrow draws your trail as you search.',
    lastHunt: 'Last hunt',
  },
  start: {
    action: 'Start hunt',
    title: 'New hunt',
    subtitle: 'It keeps recording in your pocket.',
    siteName: 'Site name',
    siteNamePlaceholder: 'Field, beach or park',
    recentSites: 'Recent sites',
    confirm: 'Start recording',
    failed: 'Couldn’t start recording. Try again.',
  },
  card: {
    time: 'Time',
    distance: 'Distance',
    covered: 'Covered',
    linkHint: 'Opens the hunt’s finds and flags',
    pause: 'Pause hunt',
    resume: 'Resume hunt',
    shortResume: 'Resume',
  },
  gps: {
    good: 'GPS {{accuracy}}',
    poor: 'Poor GPS {{accuracy}}',
    weak: 'Weak GPS {{accuracy}}',
    jumping: 'Unsteady GPS',
    searching: 'Finding GPS…',
    unavailable: 'No GPS',
  },
  end: {
    action: 'End hunt',
    shortAction: 'End',
    title: 'End this hunt?',
    message: 'It goes into your history with its finds and flags.',
    confirm: 'End and save',
    cancel: 'Not yet',
    leftField: {
      message: 'It looks like you left at {{time}}. Ending there erases your trail since then.',
      confirm: 'End at {{time}}, when you left',
    },
    stationary: {
      message: 'You haven’t moved since {{time}}. Ending there leaves out the time since then.',
      confirm: 'End at {{time}}, when you stopped',
    },
    keepAll: 'End now and keep it all',
    empty: {
      message: 'It has no trail, finds or flags, so there’s nothing to keep.',
      confirm: 'Discard hunt',
    },
    discarded: 'Hunt discarded',
  },
  reminders: {
    leftField: 'It looks like you left the field at {{time}}.',
    stationary: 'You haven’t moved since {{time}}.',
    stillPaused: 'You’re walking again, but your trail is on hold.',
    finish: 'I’ve finished',
    keepGoing: 'Keep going',
    stayPaused: 'Stay paused',
  },
  recenter: 'Re-center map',
  layers: {
    title: 'Map layers',
    baseStyle: 'Base map',
    baseStyles: { satellite: 'Satellite', outdoors: 'Outdoors' },
    overlays: 'Show on the map',
    earlierHunts: 'Earlier hunts',
    earlierHuntsHint: 'See the ground you’ve already searched',
  },
  allowLocation: 'Allow location',
  locationActionFailed:
    'That didn’t work. Open your phone’s Settings and allow location for Furrow.',
  restartGps: 'Restart GPS',
  banners: {
    undetermined: {
      title: 'Furrow needs your location',
      message: 'It draws your trail and marks your findspots.',
    },
    denied: {
      title: 'Location isn’t allowed',
      message: 'Allow location for Furrow to record a hunt.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position can’t draw a trail. Turn on precise location.',
    },
    serviceDisabled: {
      title: 'Location is switched off',
      message: 'Turn on your phone’s location to record a hunt.',
    },
    waiting: {
      title: 'Waiting for GPS',
      message: 'It’s quickest under open sky.',
    },
    poor: {
      title: 'GPS is poor here',
      message: 'Your trail and figures will be rough. Open sky helps.',
    },
    jumping: {
      title: 'Your trail isn’t recording',
      message: 'Your position keeps jumping. Move away from trees and buildings.',
    },
    weak: {
      title: 'GPS is too weak for a trail',
      message: 'Move away from trees and buildings.',
    },
    stopped: {
      title: 'Your trail isn’t recording',
      message: 'Find open sky, or restart GPS.',
    },
    paused: {
      title: 'Hunt paused',
      message: 'Your trail and time are on hold.',
    },
    interrupted: {
      title: 'Your hunt was interrupted',
      message: 'It’s saved up to {{time}} on {{day}}. Resume it, or end it there.',
    },
    unsavedTrack: {
      title: 'Your trail isn’t being saved',
      message: 'Free up space on your phone, and don’t close Furrow. It keeps trying.',
    },
  },
} as const;
