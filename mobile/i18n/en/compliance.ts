export const compliance = {
  title: 'Reporting rules',
  openSourceFailed: 'Couldn’t open that page. Check that your phone has a browser.',
  reportable: {
    title: 'Possibly reportable',
    ageUnknown: 'Its age is unknown, so it may be old enough.',
    source: 'Source for {{regionName}}: {{sourceName}}',
  },
  noMatch: {
    title: 'No rule matched',
    message:
      'This isn’t legal clearance. The check for {{regionName}} uses only category and age. Precious metal, or finds buried together, may still need reporting.',
  },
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
      'The law follows the findspot, so change this when you travel. It applies to all your finds.',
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
