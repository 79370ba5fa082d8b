interface GuidanceSource {
  /** The publisher and the page. Neither is translated. */
  label: string;
  url: string;
}

const CCI_NOTES_URL =
  'https://www.canada.ca/en/conservation-institute/services/conservation-preservation-publications/canadian-conservation-institute-notes';

function buildPasNote(noteNumber: number): GuidanceSource {
  return {
    label: `Portable Antiquities Scheme: conservation note ${noteNumber}`,
    url: `https://finds.org.uk/conservation/advice/note${noteNumber}`,
  };
}

export const GUIDANCE_SOURCES = {
  fieldCare: buildPasNote(1),
  storage: buildPasNote(3),
  materials: buildPasNote(4),
  cleaning: buildPasNote(5),
  coins: {
    label: 'Canadian Conservation Institute: coins and medals',
    url: `${CCI_NOTES_URL}/care-coins-medals-medallic-art.html`,
  },
  iron: { label: 'Canadian Conservation Institute: iron', url: `${CCI_NOTES_URL}/care-iron.html` },
  polishing: {
    label: 'CBAMD detecting club: cleaning finds',
    url: 'http://www.cbamd.org.uk/cleaning.html',
  },
  oils: {
    label: 'Drakon Heritage: conservation advice for finders',
    url: 'https://drakonheritage.co.uk/new-conservation-advice-for-finders/',
  },
  coatings: {
    label: 'Treasure Trove Scotland: found something?',
    url: 'https://treasuretrovescotland.co.uk/found-something',
  },
  buttons: {
    label: 'Western & Eastern Treasures: buttons',
    url: 'http://archive.wetreasures.com/feature/201202.htm',
  },
  bronzeDisease: {
    label: 'AICCM: bronze disease',
    url: 'https://aiccm.org.au/conservation/visual-glossary/bronze-disease',
  },
  leadCorrosion: {
    label: 'Conservation OnLine: lead corrosion',
    url: 'https://cool.culturalheritage.org/byform/mailing-lists/cdl/1999/0831.html',
  },
  leadSafety: {
    label: 'Conservation OnLine: handling lead',
    url: 'https://cool.culturalheritage.org/byform/mailing-lists/cdl/2004/1337.html',
  },
  ordnance: {
    label: 'US Army: 3Rs explosives safety',
    url: 'https://www.army.mil/article/238844/army_3rs_explosives_safety_program',
  },
  remains: {
    label: 'Parks Canada: archaeological discoveries',
    url: 'https://parks.canada.ca/docs/r/pfa-fap/sec7/decouv_discov1',
  },
  hoards: {
    label: 'Portable Antiquities Scheme: treasure',
    url: 'https://finds.org.uk/counties/yorkshire/tag/treasure/',
  },
} satisfies Record<string, GuidanceSource>;
