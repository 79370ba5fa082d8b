export type VibrationPattern = 'flag' | 'find' | 'undo' | 'unlock' | 'failure';

export interface Vibrator {
  playPattern(pattern: VibrationPattern): void;
}
