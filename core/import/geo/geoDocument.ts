import type { Position } from '../../records';
import type { ImportProblems } from '../importProblem';
import type { SourceTime } from '../sourceItems';

export interface GeoPoint extends Position {
  timeMs: number | null;
  accuracyM: number | null;
  isSegmentStart: boolean;
}

interface GeoItem {
  name: string;
  notes: string;
}

/** A track, a route or a path, with at least two points. */
export interface GeoTrack extends GeoItem {
  points: GeoPoint[];
  /** True for each later line of one KML placemark. */
  continuesPrevious: boolean;
}

export interface GeoWaypoint extends GeoItem, Position {
  type: string;
  time: SourceTime | null;
}

export interface GeoArea extends GeoItem {
  outerRings: Position[][];
}

/** What a GPX or KML file holds. Every position is valid, and times are not yet checked. */
export interface GeoDocument extends Pick<ImportProblems, 'skippedItems'> {
  tracks: GeoTrack[];
  waypoints: GeoWaypoint[];
  areas: GeoArea[];
}

/** Element names are in lower case, without their namespace prefix. */
export interface ElementHandler {
  openElement(name: string, attributes: Record<string, string>): void;
  closeElement(name: string, text: string, parentName: string): void;
}

export function addTrack(document: GeoDocument, track: GeoTrack): void {
  const { name, points } = track;
  if (points.length >= 2) document.tracks.push(track);
  else if (points.length === 1) document.skippedItems.push({ name, reason: 'tooFewPoints' });
}
