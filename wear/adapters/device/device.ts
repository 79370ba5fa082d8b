export interface WearDevice {
  createUuid(): string;
  exitApp(): Promise<void>;
}
