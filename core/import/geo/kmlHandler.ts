import type { Position } from '../../records';
import { parseDateText } from '../dateText';
import type { SkipReason } from '../importProblem';
import { addTrack, type ElementHandler, type GeoDocument, type GeoPoint } from './geoDocument';
import {
  convertHtmlToText,
  getAttribute,
  joinNotes,
  parsePointTimeMs,
  parsePosition,
} from './xmlValues';

const SKIP_REASONS = new Map<string, SkipReason>([
  ['photooverlay', 'imageOverlay'],
  ['groundoverlay', 'imageOverlay'],
  ['networklink', 'networkLink'],
]);
/** The styles of the pins that My Tracks and OpenTracks put at the ends of a track. */
const TRACK_MARKER_STYLES = new Set(['#start', '#end']);

interface Placemark {
  name: string;
  styleUrl: string;
  timeText: string;
  notes: string[];
  pins: (Position | null)[];
  lines: GeoPoint[][];
  outerRings: Position[][];
}

function createPlacemark(): Placemark {
  return { name: '', styleUrl: '', timeText: '', notes: [], pins: [], lines: [], outerRings: [] };
}

function isFeatureName(name: string): boolean {
  return name === 'placemark' || SKIP_REASONS.has(name);
}

/** Google Earth accepts spaces around the commas of a `lon,lat,altitude` tuple. */
function parseCoordinates(text: string): Position[] {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  return tuples.flatMap((tuple) => {
    const [lonText, latText] = tuple.split(',');
    return parsePosition(latText, lonText) ?? [];
  });
}

function buildLine(positions: (Position | null)[], timesMs: (number | null)[] = []): GeoPoint[] {
  return positions.flatMap((position, index) => {
    if (!position) return [];
    const { lat, lon } = position;
    const isSegmentStart = !positions[index - 1];
    return { lat, lon, timeMs: timesMs[index] ?? null, accuracyM: null, isSegmentStart };
  });
}

function addPlacemark(document: GeoDocument, placemark: Placemark): void {
  const { name, styleUrl, timeText, pins, lines, outerRings } = placemark;
  const notes = joinNotes(placemark.notes);
  const earlierTrackCount = document.tracks.length;
  for (const points of lines) {
    const continuesPrevious = document.tracks.length > earlierTrackCount;
    addTrack(document, { name, notes, points, continuesPrevious });
  }
  if (outerRings.length > 0) document.areas.push({ name, notes, outerRings });

  const time = parseDateText(timeText, null);
  const isTrackMarker = time !== null && TRACK_MARKER_STYLES.has(styleUrl);
  for (const position of pins) {
    if (!position) document.skippedItems.push({ name, reason: 'invalidPosition' });
    else if (isTrackMarker) document.skippedItems.push({ name, reason: 'trackMarker' });
    else document.waypoints.push({ ...position, name, notes, time, type: '' });
  }
}

export function createKmlHandler(document: GeoDocument): ElementHandler {
  let placemark = createPlacemark();
  let trackPositions: (Position | null)[] = [];
  let trackTimesMs: (number | null)[] = [];
  let dataName = '';
  let isOuterRing = false;

  function addCoordinates(text: string, geometryName: string): void {
    const positions = parseCoordinates(text);
    if (geometryName === 'point') placemark.pins.push(positions[0] ?? null);
    else if (geometryName === 'linestring') placemark.lines.push(buildLine(positions));
    else if (geometryName === 'linearring' && isOuterRing) placemark.outerRings.push(positions);
  }

  function closeTrackChild(name: string, text: string): void {
    if (name === 'when') trackTimesMs.push(parsePointTimeMs(text));
    if (name !== 'coord') return;
    const [lonText, latText] = text.split(/[\s,]+/);
    trackPositions.push(parsePosition(latText, lonText));
  }

  function addDataValue(text: string): void {
    placemark.notes.push(`${dataName}: ${text}`);
    if (/^date( ?found)?$/i.test(dataName)) placemark.timeText ||= text;
  }

  function closeFeatureChild(name: string, text: string): void {
    if (name === 'name') placemark.name = text;
    if (name === 'styleurl') placemark.styleUrl = text;
    if (name === 'description') placemark.notes = convertHtmlToText(text).split('\n');
  }

  return {
    openElement(name, attributes) {
      if (isFeatureName(name)) placemark = createPlacemark();
      if (name === 'data' || name === 'simpledata') dataName = getAttribute(attributes, 'name');
      if (name === 'track') [trackPositions, trackTimesMs] = [[], []];
      if (name === 'placemark' || name === 'outerboundaryis') isOuterRing = true;
      if (name === 'innerboundaryis') isOuterRing = false;
    },

    closeElement(name, text, parentName) {
      const reason = SKIP_REASONS.get(name);
      const isDataValue = name === 'simpledata' || (name === 'value' && parentName === 'data');
      if (parentName === 'track') closeTrackChild(name, text);
      else if (name === 'track') placemark.lines.push(buildLine(trackPositions, trackTimesMs));
      else if (name === 'coordinates') addCoordinates(text, parentName);
      else if (name === 'when' || name === 'begin') placemark.timeText = text;
      // The time in a viewpoint is that of the imagery.
      else if (parentName === 'lookat' || parentName === 'camera') {
        if (name === 'timestamp' || name === 'timespan') placemark.timeText = '';
      } else if (isDataValue && text) addDataValue(text);
      else if (isFeatureName(parentName)) closeFeatureChild(name, text);
      else if (name === 'placemark') addPlacemark(document, placemark);
      else if (reason) document.skippedItems.push({ name: placemark.name, reason });
    },
  };
}
