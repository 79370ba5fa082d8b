import { triage } from './triage';

export const watch = {
  triage,
  title: 'Watch',
  link: {
    checking: {
      short: 'Checking…',
      title: 'Looking for your watch',
      message: 'Keep it close, with Bluetooth on.',
    },
    notPaired: {
      short: 'Not paired',
      title: 'No watch paired',
      message: 'Pair a watch with this phone, and log finds without taking the phone out.',
    },
    appNotInstalled: {
      short: 'App not installed',
      title: 'Get Furrow on your watch',
      message: 'Your watch is paired. Install Furrow from its app store, then open it once.',
    },
    linked: {
      short: 'Linked',
      onMap: 'Watch linked',
      title: 'Watch linked',
      message: 'Start a hunt, open Furrow on your watch, and put your phone away.',
    },
    outOfRange: {
      short: 'Out of range',
      onMap: 'Watch away',
      title: 'Watch out of range',
      message: 'Keep logging. Your watch saves everything and sends it when you’re back.',
    },
  },
  checkAgain: 'Check again',
  inContact: 'In contact now',
  lastContact: 'Last contact {{day}} at {{time}}',
  unsaved: {
    title: 'Some watch items aren’t on this phone yet',
    message: 'They’re safe on your watch. Free up some space here and they’ll arrive.',
  },
  guide: {
    title: 'Raise your wrist, then',
    flag: { gesture: 'Tap', result: 'Flags the spot\nOne pulse' },
    find: { gesture: 'Double tap', result: 'Logs a find\nTwo pulses' },
    tips: {
      bag: 'Write the watch’s bag number on your finds bag, and add the details at home.',
      undo: 'Tapped by mistake? Undo stays on the watch for five seconds.',
      controls: 'Swipe left for big buttons and the rain lock.',
    },
  },
  practice: {
    title: 'Practice',
    detail: 'Nothing is saved',
    label: 'Practice pad',
    ready: { title: 'Tap or double tap', hint: 'This pad has the same timing as your watch.' },
    flag: { title: 'That’s a flag', hint: 'For a find, tap twice in quick succession.' },
    find: { title: 'That’s a find', hint: 'Your watch would show the bag number now.' },
    ignored: {
      title: 'Ignored',
      hint: 'Keep taps short and still, and wait a second between gestures.',
    },
  },
  settings: {
    title: 'Settings',
    haptics: 'Vibrate when saved',
    hapticsHint: 'One pulse for a flag, two for a find',
    pinch: 'Pinch to log a find',
    pinchHint: 'For gloves. Needs an Apple Watch with the double tap gesture and watchOS 11.',
  },
  arrivals: {
    saved: { flag: 'Flag from your watch', find: '{{findLabel}} from your watch' },
    unplaced: {
      flag: 'A flag from your watch isn’t placed yet',
      find: '{{findLabel}} from your watch isn’t placed yet',
    },
    undone: { flag: 'Flag undone on your watch', find: '{{findLabel}} undone on your watch' },
    findCount_one: '1 find',
    findCount_other: '{{count}} finds',
    flagCount_one: '1 flag',
    flagCount_other: '{{count}} flags',
    findsAndFlags: '{{finds}} and {{flags}}',
    added: '{{items}} from your watch',
    undoneCount: '{{undoneCount}} items undone on your watch',
    addDetails: 'Add details',
    place: 'Place',
  },
} as const;
