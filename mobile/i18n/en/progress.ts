export const progress = {
  totals: {
    hunts_one: 'Hunt',
    hunts_other: 'Hunts',
    hours: 'Hours',
    finds_one: 'Find',
    finds_other: 'Finds',
  },
  empty: {
    title: 'Your season starts here',
    message: 'Finish a hunt to see your hours, the trash you clear and your first badge.',
    action: 'Go to the map',
  },
  eco: {
    label: 'Eco impact',
    weightSuffix: 'of trash removed',
    itemSuffix_one: 'piece of trash removed',
    itemSuffix_other: 'pieces of trash removed',
    itemCount_one: '1 piece',
    itemCount_other: '{{count, number}} pieces',
    unweighedCount: '{{count, number}} unweighed',
    remaining: '{{weight}} to go for {{name}}',
    noTrash: 'Log the trash you carry out and it adds up here.',
    noWeights: 'Add weights to earn {{name}}.',
    complete: 'Every piece is one less for livestock, machinery and the next dig.',
  },
  chart: {
    title: 'Hours each month',
    column_zero: '{{month}}: no hunts',
    column_one: '{{month}}: {{hours}} hours, 1 hunt',
    column_other: '{{month}}: {{hours}} hours, {{count}} hunts',
  },
  finds: {
    title: 'Finds',
    category: 'Category',
    material: 'Metal',
    noMaterial_one: '1 find has no metal entered.',
    noMaterial_other: '{{count, number}} finds have no metal entered.',
  },
  rates: {
    title: 'Finds an hour',
    site: { label: 'Site', empty: 'Give your hunts a site to see which ground pays best.' },
    detector: {
      label: 'Detector',
      empty: 'Note your detector and settings when you start a hunt to compare them here.',
    },
    more: 'And {{count, number}} more with fewer finds an hour.',
  },
  ground: {
    title: 'On the ground',
    walked: 'Walked',
    covered: 'Covered',
    efficiency: 'Average per hour',
  },
  guide: {
    title: 'About these figures',
    hours: {
      title: 'Hours',
      message:
        'The time of your finished hunts, without pauses. A hunt with nothing in it doesn’t count. If you forgot to end one, trim it to put this right.',
    },
    finds: {
      title: 'Finds',
      message: 'Everything you logged, on a hunt or not. Trash is counted apart.',
    },
    rates: {
      title: 'Finds an hour',
      message:
        'The finds of your hunts on a site, or with a detector, divided by their hours. A few hours prove little, so each shows its hours.',
    },
    trash: {
      title: 'Trash removed',
      message:
        'The bags and pieces you weighed. Unweighed trash counts as pieces and is never guessed at.',
    },
    ground: {
      title: 'Covered and per hour',
      message:
        'Each hunt’s covered ground added up, so a field you search twice counts twice. The average divides that by your active time.',
    },
  },
  badges: {
    title: 'Achievements',
    unlockedLabel: '{{name}}, earned',
    lockedLabel: '{{name}}, {{progress}}',
    unlockedOn: 'Earned {{date}}',
    progressLabel: 'Your progress',
    tiers: { bronze: 'Bronze', silver: 'Silver', gold: 'Gold' },
    themes: { consistency: 'Consistency', cleanup: 'Cleanup', stewardship: 'Stewardship' },
    announcement_one: 'Badge earned: {{names}}',
    announcement_other: 'Badges earned: {{names}}',
  },
  footer: 'Only you see this. Nothing is ranked or compared.',
  fraction: '{{progress}} of {{target}}',
  achievements: {
    firstFurrow: {
      name: 'First Furrow',
      requirement: 'Finish your first hunt.',
      reason: 'Every trail you record shows you where not to search twice.',
    },
    fourWeeks: {
      name: 'Four Weeks',
      requirement: 'Go out {{target}} weeks in a row.',
      reason: 'Weeks run from Monday to Sunday, and one finished hunt in each is enough.',
    },
    wideSweep: {
      name: 'Wide Sweep',
      requirement: 'Cover {{target}} across all your hunts.',
      reason: 'Going back over a field counts. The plow brings up something new each year.',
    },
    hundredHours: {
      name: 'Hundred Hours',
      requirement: 'Record {{target}} hours in the field.',
      reason: 'Long enough to know your detector by ear. Pauses don’t count.',
    },
    litterPicker: {
      name: 'Litter Picker',
      requirement: 'Log {{target}} pieces of trash.',
      reason: 'A pull tab in your pouch is one that nobody digs again.',
    },
    heavyPouch: {
      name: 'Heavy Pouch',
      requirement: 'Remove {{target}} of trash.',
      reason: 'Only weighed trash counts. Weigh the day’s bag on the hunt’s summary.',
    },
    cleanGround: {
      name: 'Clean Ground',
      requirement: 'Log {{target}} pieces of trash.',
      reason: 'Clearing the junk uncovers the quiet signals underneath it.',
    },
    fieldKeeper: {
      name: 'Field Keeper',
      requirement: 'Remove {{target}} of trash.',
      reason: 'Wire, lead and torn cans harm livestock and machinery. Only weighed trash counts.',
    },
    goodNeighbor: {
      name: 'Good Neighbor',
      requirement: 'Get a landowner’s permission.',
      reason:
        'A handshake counts, and writing protects you both. Record either under More, in Permissions.',
    },
    openBook: {
      name: 'Open Book',
      requirement: 'Share the summaries of {{target}} hunts with a landowner.',
      reason: 'Landowners who hear what turned up tend to ask you back.',
    },
    recorder: {
      name: 'Recorder',
      requirement: 'Log {{target}} finds with a photo and a depth.',
      reason: 'A find tells much more with a record of how it lay. Trash doesn’t count.',
    },
    archivist: {
      name: 'Archivist',
      requirement: 'Log {{target}} finds with a photo and a depth.',
      reason: 'Enough careful records start to tell the story of a site. Trash doesn’t count.',
    },
  },
} as const;
