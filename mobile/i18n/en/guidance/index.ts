import { guidanceCategories } from './categories';

const topics = {
  metals: {
    title: 'Know your metals',
    teaser: 'Gold to lead',
    summary:
      'Each metal ages differently in the ground, and needs different care once it’s out. A magnet and the color of the corrosion are your first clues.',
    advice: {},
  },
  storage: {
    title: 'Storing your finds',
    teaser: 'Build a dry box',
    summary:
      'Moisture keeps metal corroding after it leaves the ground. A sealed box and some silica gel slow it down.',
    advice: {
      dryBox: [
        'Let each find air-dry, unwashed.',
        'Put it in its own polyethylene bag, pricked with small holes.',
        'Write its find number on the bag.',
        'Pad anything fragile with acid-free tissue.',
        'Seal the bags in an airtight box with silica gel.',
      ],
      never: [
        'Don’t hurry the drying on a radiator.',
        'Don’t pack finds in cotton wool or foam rubber.',
        'Don’t use PVC bags.',
        'Don’t store lead in oak, or silver with felt or latex.',
      ],
    },
  },
  hoards: {
    title: 'If you find a hoard',
    teaser: 'Stop digging and get help',
    summary:
      'How a hoard lies in the ground can say as much as what’s in it. Stop, and let archaeologists lift it.',
    advice: {
      field: [
        'Stop digging as soon as you suspect a hoard.',
        'Photograph it as it lies.',
        'Log a find to record the position.',
        'Fill the hole back in.',
      ],
      contacts: ['The landowner.', 'Your local heritage or finds officer.'],
      never: ['Don’t empty a pot or any other container.', 'Don’t tell anyone else where it is.'],
    },
  },
  safety: {
    title: 'Staying safe',
    teaser: 'Ordnance, lead and human remains',
    summary:
      'If it could be a shell, a grenade or ammunition, stop and move away before you use your phone.',
    advice: {
      ordnance: [
        'Don’t touch it, move it or dig any further.',
        'Move well away. Don’t use a phone near it, even to photograph or flag it.',
        'Call the police from a safe distance.',
        'Age doesn’t make it safe. A 19th-century cannonball can still kill.',
      ],
      remains: [
        'Stop digging at once.',
        'Protect the area from being disturbed.',
        'Call the police.',
      ],
      lead: [
        'Both the metal and its white powder are poisonous.',
        'Wear gloves and a mask when you handle it.',
        'Wash your hands afterward.',
      ],
    },
  },
} as const;

export const guidance = {
  title: 'Guidance',
  subtitle: 'Care for your finds',
  introduction: 'Dry it, bag it, and ask before you clean it. Every guide works without signal.',
  byCategory: 'By find',
  topics: 'Good to know',
  byMetal: 'By metal',
  related: 'Read next',
  sources: 'Sources',
  readArticle: 'Read the full guide',
  notFound: {
    title: 'This guide isn’t here',
    message: 'The link may be out of date.',
    action: 'See all guides',
  },
  sections: {
    field: 'In the field',
    home: 'At home',
    dryBox: 'Build a dry box',
    contacts: 'Who to tell',
    never: 'Never',
    ordnance: 'Ordnance',
    remains: 'Human remains',
    lead: 'Lead',
  },
  metals: {
    gold: { name: 'Gold', advice: 'Stable but soft. Rubbing the soil off will scratch it.' },
    silver: {
      name: 'Silver',
      advice:
        'Comes up black or purple-gray, or green if it’s mixed with copper. Latex and felt tarnish it.',
    },
    copper: {
      name: 'Copper, bronze and brass',
      advice: 'Keep a smooth patina. Crumbly, pale green spots are bronze disease: store it dry.',
    },
    iron: {
      name: 'Iron',
      advice:
        'Usually magnetic. Salts from the soil and any damp make it rust faster, so keep it dry.',
    },
    lead: {
      name: 'Lead',
      advice: 'Poisonous, so wear gloves. Acids from wood, above all oak, turn it to white powder.',
    },
  },
  articles: { ...guidanceCategories, ...topics },
} as const;
