import type { Position } from '../../records';
import { parseDateText } from '../dateText';
import type { SourceTime } from '../sourceItems';
import { addTrack, type ElementHandler, type GeoDocument, type GeoPoint } from './geoDocument';
import {
  convertHtmlToText,
  getAttribute,
  joinNotes,
  parseNumber,
  parsePointTimeMs,
  parsePosition,
} from './xmlValues';

const ITEM_NAMES = new Set(['wpt', 'trk', 'rte']);
/** `rpt` is a point of the road that Garmin calculates between two `rtept` elements. */
const POINT_NAMES = new Set(['trkpt', 'rtept', 'rpt']);
const ACCURACY_NAMES = new Set(['accuracy', 'hacc', 'accuracy_horizontal']);

function readPosition(attributes: Record<string, string>): Position | null {
  return parsePosition(getAttribute(attributes, 'lat'), getAttribute(attributes, 'lon'));
}

export function createGpxHandler(document: GeoDocument): ElementHandler {
  let textsByName = new Map<string, string>();
  let waypointPosition: Position | null = null;
  let points: GeoPoint[] = [];
  /** Null in a route, whose times say when it was planned. */
  let trackPoint: GeoPoint | null = null;
  let isSegmentStart = true;

  function getText(name: string): string {
    return textsByName.get(name) ?? '';
  }

  function openPoint(name: string, attributes: Record<string, string>): void {
    const position = readPosition(attributes);
    if (!position) {
      // My Tracks and OpenTracks write a pause as latitude 100, and a resume as 200.
      isSegmentStart ||= parseNumber(getAttribute(attributes, 'lat')) >= 100;
      return;
    }
    const { lat, lon } = position;
    const point = { lat, lon, timeMs: null, accuracyM: null, isSegmentStart };
    points.push(point);
    isSegmentStart = false;
    if (name === 'trkpt') trackPoint = point;
  }

  /** Older Garmin devices write only a comment, in local time. */
  function readWaypointTime(): SourceTime | null {
    const time = parseDateText(getText('time') || getText('creationtime'), null);
    if (time) return { ...time, utcOffsetMinutes: time.utcOffsetMinutes ?? 0 };
    const commentTime = parseDateText(getText('cmt'), null);
    return commentTime?.hasTimeOfDay ? commentTime : null;
  }

  function closeItem(elementName: string): void {
    const name = getText('name');
    const texts = [getText('desc'), getText('cmt')].filter((text) => text !== name);
    const notes = joinNotes(texts.map(convertHtmlToText));
    if (elementName !== 'wpt') {
      addTrack(document, { name, notes, points, continuesPrevious: false });
    } else if (waypointPosition) {
      const time = readWaypointTime();
      document.waypoints.push({ ...waypointPosition, name, notes, time, type: getText('type') });
    } else document.skippedItems.push({ name, reason: 'invalidPosition' });
  }

  return {
    openElement(name, attributes) {
      if (POINT_NAMES.has(name)) openPoint(name, attributes);
      else if (name === 'trkseg') isSegmentStart = true;
      else if (ITEM_NAMES.has(name)) {
        textsByName = new Map();
        waypointPosition = readPosition(attributes);
        points = [];
        isSegmentStart = true;
      }
    },

    closeElement(name, text, parentName) {
      if (name === 'trkpt') trackPoint = null;
      else if (trackPoint) {
        if (name === 'time' && parentName === 'trkpt') trackPoint.timeMs = parsePointTimeMs(text);
        if (ACCURACY_NAMES.has(name)) trackPoint.accuracyM = parseNumber(text) || null;
      } else if (ITEM_NAMES.has(name)) closeItem(name);
      else if (ITEM_NAMES.has(parentName) || name === 'creationtime') textsByName.set(name, text);
    },
  };
}
