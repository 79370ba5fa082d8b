import type { BoundaryProblem } from '../permissions';

export type SkipReason =
  | 'invalidPosition'
  | 'tooFewPoints'
  | 'trackTooLong'
  | 'trackMarker'
  | 'imageOverlay'
  | 'networkLink'
  | 'headingRow'
  | 'totalRow'
  | 'invalidRecord'
  | 'unreadableFile'
  | 'separateFile'
  | BoundaryProblem;

export type WarningReason =
  | 'unreadableDate'
  | 'partialDate'
  | 'unreadablePosition'
  | 'unreadableNumber'
  | 'ambiguousNumber'
  | 'extraCells'
  | 'numberInUse'
  | 'shortenedNotes'
  | 'fasterThanWalking'
  | 'missingTrack';

/** Names a row by its number, counted from 1, and anything else by its `name`. */
export interface ItemLabel {
  rowNumber?: number;
  name: string;
}

export interface ImportProblem<Reason = SkipReason | WarningReason> extends ItemLabel {
  reason: Reason;
  /** The text that caused the problem. */
  value?: string;
}

export interface ImportProblems {
  /** The items that are not imported. */
  skippedItems: ImportProblem<SkipReason>[];
  /** The items that are imported with a change. */
  warnings: ImportProblem<WarningReason>[];
}
