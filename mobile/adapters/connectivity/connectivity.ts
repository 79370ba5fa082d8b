export interface Connectivity {
  /** Whether the phone has a network. The server can still be unreachable through it. */
  isOnline(): Promise<boolean>;
  /** False on a phone's hotspot, and on Wi-Fi whose data the user has restricted. */
  isOnUnmeteredWifi(): Promise<boolean>;
  /** Returns a function that removes `listener`. A change of network can repeat a value. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}
