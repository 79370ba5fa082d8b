/** Each field's headers, best first, in lower case without spaces, punctuation or a unit. */
const HEADERS_BY_FIELD = {
  findNumber:
    'findnumber findno findnum findnr no number nr num bagno find ref reference itemno findid',
  date:
    'datefound datefound1 founddate dateoffind finddate foundon found foundlocal dateofdiscovery ' +
    'discoverydate datedug huntdate date datetime dateandtime when day datum dato foundutc ' +
    'timestamp time yearfound',
  time: 'timefound time tid zeit uhrzeit tijd',
  latitude:
    'latitude lat latn lats latituden latitudes gpslat gpslatitude findspotlat breitengrad fourfigurelat y',
  longitude:
    'longitude lon long lng lonw longw longitudew lone longe longitudee ' +
    'gpslon gpslong gpslongitude findspotlon längengrad fourfigurelon x',
  gridSquare: 'gridsquare square gridletters letters prefix sheet',
  easting: 'easting eastings east e x',
  northing: 'northing northings north n y',
  position:
    'coordinates coords coordinate gpscoordinates gpscoords latlon latlong latlng ' +
    'latitudelongitude gps gpslocation gpsposition position wkt gridreference gridref ngr osgr ' +
    'osgridreference osgridref osgrid osref osgb bng nationalgridreference grid mapref ' +
    'findspot location where fourfigure',
  depth: 'depth depthfound finddepth deep tiefe dybde diepte',
  weight: 'weight wt mass gewicht vægt',
  quantity: 'quantity qty count',
  title:
    'title item itemname itemfound object objectname findname find finds name what objecttype ' +
    'artefact artifact identification itemdescription finddescription description desc ' +
    'denomination coin fund navn type',
  category: 'category findtype itemtype objecttype type class kind',
  material: 'metal materialterm material metaltype composition',
  age: 'estimatedage estage age period broadperiod era dating coindate year date',
  detectorReading: 'targetid vdi vdinumber tid signal reading',
  site: 'site sitename field fieldname location farm permission place where findspot',
  notes: 'notes note comments comment remarks description desc details',
  ignored: 'findid huntid groupid foundutc loggedon needsdetails possiblyreportable',
} as const;

export type ColumnField = keyof typeof HEADERS_BY_FIELD;

/** In the order in which they claim columns. */
export const COLUMN_FIELDS = Object.keys(HEADERS_BY_FIELD) as ColumnField[];

/** A position can be spread over columns such as "Lat deg", "Lat min" and "N/S". */
const ANGLE_PART_PATTERNS: Partial<Record<ColumnField, RegExp>> = {
  latitude: /^(ns|lat(itude)?(ns|deg(rees)?|min(ute)?s?|sec(ond)?s?|dir(ection)?|hemisphere))$/,
  longitude: /^(ew|lon(g|gitude)?(ew|deg(rees)?|min(ute)?s?|sec(ond)?s?|dir(ection)?|hemisphere))$/,
};
const QUALIFIER_PATTERN =
  / (in|inch|inches|ins|cms?|mm|m|ft|g|grams?|gms?|kg|oz|lbs?|dd|dms|ddm|decimal|wgs84|approx)\b/g;

/** "Depth (in)", "DEPTH_CM" and "depth in inches" all give `depth`. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[#№]/g, 'no')
    .replace(/[^a-z0-9à-ÿ]+/g, ' ')
    .replace(QUALIFIER_PATTERN, '')
    .replaceAll(' ', '');
}

/** Lower is better. Null when `headerKey`, a result of `normalizeHeader`, does not name `field`. */
export function getHeaderRank(field: ColumnField, headerKey: string): number | null {
  const index = ` ${HEADERS_BY_FIELD[field]} `.indexOf(` ${headerKey} `);
  if (index !== -1) return index;
  return isAnglePart(field, headerKey) ? HEADERS_BY_FIELD[field].length : null;
}

export function isAnglePart(field: ColumnField, headerKey: string): boolean {
  return ANGLE_PART_PATTERNS[field]?.test(headerKey) ?? false;
}

export function allowsSeveralColumns(field: ColumnField): boolean {
  return field === 'notes' || field === 'ignored' || field in ANGLE_PART_PATTERNS;
}
