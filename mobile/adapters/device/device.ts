export interface DeviceInfo {
  appVersion: string;
  deviceModel: string;
  systemVersion: string;
}

/** Operating system facilities that services need and that Node does not have. */
export interface Device {
  createUuid(): string;
  getDeviceInfo(): DeviceInfo;
  /** The ISO 3166-1 code of the region in the phone's settings. */
  getRegionCode(): string | null;
  /** The decimal separator of the phone's locale, which its number pad offers. */
  getDecimalSeparator(): string | null;
  /** False when the phone is set to show times with AM and PM. */
  uses24HourClock(): boolean;
  isInForeground(): boolean;
  /** Returns a function that removes `listener`. */
  onForegroundChange(listener: (isInForeground: boolean) => void): () => void;
  /** Lets the screen handle touches between two chunks of work. It resolves in the background too. */
  yieldToUi: () => Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
