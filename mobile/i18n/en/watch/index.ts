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
      message: 'Pair a watch with this phone, and run a whole hunt from your wrist.',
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
      message: 'Open Furrow on your watch and tap Start hunt. Your phone can stay in the car.',
    },
    outOfRange: {
      short: 'Out of range',
      onMap: 'Watch away',
      title: 'Watch out of range',
      message: 'Your watch keeps your trail and finds, and sends them when you’re back.',
    },
    unreachable: {
      short: 'Open Furrow on your watch',
      onMap: 'Open Furrow on your watch',
      title: 'Open Furrow on your watch',
      message: 'It links while it’s open and nearby. Anything you logged in between arrives then.',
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
    dial: {
      gesture: 'Turn the crown',
      result: 'Stop the crown or bezel on Flag, Find or Trash, and let go. Turn back to cancel.',
    },
  },
  tips: {
    title: 'A whole hunt from your wrist',
    start: {
      title: 'Leave your phone behind',
      text: 'A watch with GPS records the trail, and hands it over when you’re back.',
    },
    bag: {
      title: 'Bag numbers at once',
      text: 'Write the number on the bag, and add the details at home.',
    },
    controls: {
      title: 'Swipe left for controls',
      text: 'Big buttons to log, pause and end.',
    },
    flags: {
      title: 'Back to a flag',
      text: 'Flags points the way. Dig, then choose Find, Trash or Nothing.',
    },
    rainLock: {
      title: 'Rain lock',
      text: 'Ignores drops and wet sleeves. The crown still logs.',
    },
    undo: {
      title: 'Tapped by mistake?',
      text: 'Undo stays for five seconds. After that, look in Recent.',
    },
    wristFlick: {
      title: 'Turn off Wrist Flick',
      text: 'It can close Furrow as you swing. On your watch, go to Settings, then Gestures.',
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
    gloves: 'Gloves',
    glovesHint: 'Allows slower, longer taps',
    haptics: 'Vibrate when saved',
    hapticsHint: 'One pulse for a flag, two for a find',
    pinch: 'Pinch to log a find',
    pinchHint: 'Needs an Apple Watch with the double tap gesture and watchOS 11.',
  },
  arrivals: {
    saved: { flag: 'Flag from your watch', find: '{{findLabel}} from your watch' },
    unplaced: {
      flag: 'A flag from your watch isn’t placed yet',
      find: '{{findLabel}} from your watch isn’t placed yet',
    },
    undone: { flag: 'Flag undone on your watch', find: '{{findLabel}} undone on your watch' },
    hunt: 'Hunt saved from your watch',
    viewHunt: 'View',
    findCount_one: '1 find',
    findCount_other: '{{count}} finds',
    flagCount_one: '1 flag',
    flagCount_other: '{{count}} flags',
    trashCount_one: '1 piece of trash',
    trashCount_other: '{{count}} pieces of trash',
    list: '{{firstItems}} and {{lastItem}}',
    added: '{{items}} from your watch',
    undoneCount: '{{undoneCount}} items undone on your watch',
    addDetails: 'Add details',
    place: 'Place',
  },
} as const;
