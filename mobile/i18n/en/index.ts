import { about } from './about';
import { account } from './account';
import { auth } from './auth';
import { categories } from './categories';
import { common } from './common';
import { compliance } from './compliance';
import { contributions } from './contributions';
import { dataExport } from './dataExport';
import { drawing } from './drawing';
import { feedback } from './feedback';
import { findForm } from './findForm';
import { finds } from './finds';
import { guidance } from './guidance';
import { history } from './history';
import { hunts } from './hunts';
import { liveHunt } from './liveHunt';
import { map } from './map';
import { mapTools } from './mapTools';
import { more } from './more';
import { navigation } from './navigation';
import { offlineAreas } from './offlineAreas';
import { onboarding } from './onboarding';
import { overlays } from './overlays';
import { permissions } from './permissions';
import { privacy } from './privacy';
import { pro } from './pro';
import { progress } from './progress';
import { recording } from './recording';
import { sharing } from './sharing';
import { sync } from './sync';
import { system } from './system';
import { units } from './units';
import { watch } from './watch';
import { watchReview } from './watchReview';

export const en = {
  about,
  account,
  auth,
  categories,
  common,
  compliance,
  contributions,
  dataExport,
  drawing,
  feedback,
  findForm,
  finds,
  guidance,
  history,
  hunts,
  liveHunt,
  map,
  mapTools,
  more,
  navigation,
  offlineAreas,
  onboarding,
  overlays,
  permissions,
  privacy,
  pro,
  progress,
  recording,
  sharing,
  sync,
  system,
  units,
  watch,
  watchReview,
};
