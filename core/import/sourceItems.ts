import type { Boundary, BoundingBox, Payload, Position } from '../records';
import type { ImportProblems, ItemLabel } from './importProblem';

export interface SourceTime {
  /** The date and time as written, in epoch milliseconds as if they were UTC. */
  localMs: number;
  hasTimeOfDay: boolean;
  /** Null for the phone's time zone. */
  utcOffsetMinutes: number | null;
}

export interface SourceFind {
  importKey: string;
  label: ItemLabel;
  /** Texts can exceed `RECORD_LIMITS`. */
  fields: Partial<Payload<'find'>> & Pick<Payload<'find'>, 'title' | 'notes' | 'category'>;
  time: SourceTime | null;
  siteName: string;
  isFlag: boolean;
}

export interface TimedPoint extends Position {
  timeMs: number;
  isTimeEstimated: boolean;
  accuracyM: number | null;
  isSegmentStart: boolean;
}

export interface SourceHunt {
  importKey: string;
  name: string;
  notes: string;
  points: TimedPoint[];
  /** When false, all times count from 0 until the user gives a date. */
  isDated: boolean;
  startMs: number;
  endMs: number;
  bbox: BoundingBox;
}

export interface SourceSite {
  importKey: string;
  name: string;
  notes: string;
  boundary: Boundary;
}

/** The contents of a file from another program, before they are compared with the account. */
export interface SourceItems extends ImportProblems {
  finds: SourceFind[];
  hunts: SourceHunt[];
  sites: SourceSite[];
}
