export interface Connectivity {
  /** Whether the phone has a network. The server can still be unreachable through it. */
  isOnline(): Promise<boolean>;
  isOnWifi(): Promise<boolean>;
  /** Returns a function that removes `listener`. A change of network can repeat a value. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}
