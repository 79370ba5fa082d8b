export const compliance = {
  title: 'Reporting rules',
  openSourceFailed: 'Couldn’t open that page. Check that your phone has a browser.',
  reportable: {
    title: 'Possibly reportable',
    askMetal: 'What is it made of? Its metal decides if it may be treasure.',
    notTreasure: 'Probably not treasure, unless it’s exceptional.',
    hint: 'See the rules for {{regionName}}.',
    ageUnknown: 'Its age is unknown, so it may be old enough. Add its age if it’s modern.',
    source: 'Source for {{regionName}}: {{sourceName}}',
  },
  noMatch: {
    title: 'No rule matched',
    hint: 'This isn’t legal clearance.',
    message:
      'The check knows only what you entered. Something rare, or valuables that were hidden together, may still need reporting.',
  },
  rules: {
    track: 'I want to report it',
    untrack: 'It doesn’t need reporting',
    changeRegion: 'Found somewhere else?',
  },
  treasure: {
    title: 'May be treasure',
    reasons: {
      preciousObject: 'It is {{metal}}, isn’t a coin, and may be over 300 years old.',
      preciousCoins:
        'Two or more gold or silver coins were found together, and may be over 300 years old.',
      coinHoard: 'Ten or more coins were found together, and may be over 300 years old.',
      prehistoricPreciousObject: 'It is {{metal}}, isn’t a coin, and may be prehistoric.',
      prehistoricHoard: 'Two or more metal objects were found together, and may be prehistoric.',
      foundWithTreasure: 'It was found with something that may be treasure.',
    },
  },
  report: {
    statuses: { to_report: 'To report', reported: 'Reported', returned: 'Returned' },
    datedTitle: 'Report by {{deadline}}',
    undatedTitle: 'Report it as soon as you can',
    wasDue: 'It was due by {{deadline}}.',
    mayBeReportable: 'It may be a find that the law wants reported.',
    periods: {
      day: 'In {{regionName}} you have {{count}} days.',
      hour: 'In {{regionName}} you have {{count}} hours.',
    },
    overdue: 'Overdue',
    daysLeft_zero: 'Today',
    daysLeft_one: '1 day',
    daysLeft_other: '{{count}} days',
    markReported: 'Mark as reported',
    howTo: 'How to',
    howToTitle: 'How to report it',
    sheetTitle: 'Reporting',
    status: 'Status',
    reference: 'Reference',
    referencePlaceholder: 'Case or receipt number',
    addReference: 'Add its reference',
  },
  reminder: {
    title_one: 'You have a find to report',
    title_other: 'You have {{count}} finds to report',
    body: 'Report {{findLabel}} by {{deadline}}.',
  },
  hoard: { title: 'Could it be a hoard?', hint: 'Stop digging, and read this first' },
  tooDeep: 'The legal limit for digging here is {{maxDepthCm}} cm ({{regionName}}).',
  locked: { title: 'Is it reportable?', hint: 'Check your region’s rules' },
  regionRequired: {
    title: 'Where do you detect?',
    message: 'Choose your region to see if this find may need reporting.',
    action: 'Choose region',
  },
  regionUnsupported: {
    title: 'Not checked',
    message:
      'Furrow has no rules for your region. Ask your local museum or heritage office what must be reported.',
    action: 'Change region',
  },
  rulesMissing: {
    title: 'Not checked yet',
    message: 'The reporting rules aren’t on this phone yet. They download when you’re online.',
  },
  picker: {
    heading: 'Where do you detect?',
    introduction:
      'The law follows the findspot, so change this when you travel. Each find keeps the region where you logged it.',
    findHeading: 'Where did you find it?',
    findIntroduction: 'The law follows the findspot.',
    notSet: 'Not set',
    other: 'Somewhere else',
    source: 'Source: {{sourceName}}',
    upgrade: 'Check every find',
    disclaimer:
      'These summaries aren’t legal advice, and laws change. Check with your heritage office, and always ask the landowner first.',
    loading: {
      title: 'Getting the rules…',
      message: 'Once they’re here, they work without signal.',
    },
    unavailable: {
      title: 'Couldn’t get the rules',
      message: 'Go online once to download them. After that they work without signal.',
    },
  },
} as const;
