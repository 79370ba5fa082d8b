export interface WearDevice {
  createUuid(): string;
  exitApp(): Promise<void>;
  /** Replaces the back button's default action until the returned function removes `listener`. */
  onBackPress(listener: () => void): () => void;
}
