import type { KeyValueStore, WatchLink } from '@furrow/core';
import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { CameraPermission, CameraView } from './camera/camera';
import type { Clock } from './clock/clock';
import type { Compass } from './compass/compass';
import type { Connectivity } from './connectivity/connectivity';
import type { DatePicker } from './datePicker/datePicker';
import type { Device } from './device/device';
import type { FilePicker } from './filePicker/filePicker';
import type { FileStore } from './fileStore/fileStore';
import type { AppleButton, IdentityProvider } from './identity/identityProvider';
import type { LegacyStore } from './keyValueStore/legacyStore';
import type { LocationProvider } from './location/locationProvider';
import type { MapView } from './map/mapView';
import type { Notifier } from './notifier/notifier';
import type { OfflinePacks } from './offlinePacks/offlinePacks';
import type { DocumentView } from './pdf/documentView';
import type { PdfPrinter } from './pdf/pdfPrinter';
import type { PhotoEncoder } from './photos/photoEncoder';
import type { PhotoPicker } from './photos/photoPicker';
import type { Push } from './push/push';
import type { ShareSheet } from './shareSheet/shareSheet';
import type { StoreRating } from './storeRating/storeRating';
import type { TokenStore } from './tokenStore/tokenStore';

/** The adapters that work without a user interface. */
export interface ServiceAdapters {
  apiClient: ApiClient;
  billing: Billing;
  cameraPermission: CameraPermission;
  clock: Clock;
  compass: Compass;
  connectivity: Connectivity;
  device: Device;
  filePicker: FilePicker;
  fileStore: FileStore;
  identityProviders: readonly IdentityProvider[];
  keyValueStore: KeyValueStore;
  legacyStore: LegacyStore;
  locationProvider: LocationProvider;
  notifier: Notifier;
  offlinePacks: OfflinePacks;
  pdfPrinter: PdfPrinter;
  photoEncoder: PhotoEncoder;
  photoPicker: PhotoPicker;
  push: Push;
  shareSheet: ShareSheet;
  storeRating: StoreRating;
  tokenStore: TokenStore;
  watchLink: WatchLink;
}

/** Everything that differs between a phone and the development preview. */
export interface Adapters extends ServiceAdapters {
  AppleButton: AppleButton;
  CameraView: CameraView;
  DatePicker: DatePicker;
  DocumentView: DocumentView;
  MapView: MapView;
  portalUrl: string;
  /** Times what the user must be able to read, such as a toast. */
  uiClock: Pick<Clock, 'startTimeout'>;
}
