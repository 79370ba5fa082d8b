import { account } from './account';
import { billing } from './billing';
import { common } from './common';
import { compliance } from './compliance';
import { contributions } from './contributions';
import { exportTexts } from './export';
import { feedback } from './feedback';
import { finds } from './finds';
import { flags } from './flags';
import { guidance } from './guidance';
import { history } from './history';
import { hunts } from './hunts';
import { importTexts } from './import';
import { map } from './map';
import { more } from './more';
import { navigation } from './navigation';
import { offline } from './offline';
import { overlays } from './overlays';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { progress } from './progress';
import { sites } from './sites';
import { sync } from './sync';
import { system } from './system';
import { units } from './units';
import { watch } from './watch';

export const en = {
  account,
  billing,
  common,
  compliance,
  contributions,
  export: exportTexts,
  feedback,
  finds,
  flags,
  guidance,
  history,
  hunts,
  import: importTexts,
  map,
  more,
  navigation,
  offline,
  overlays,
  pdf,
  permissions,
  progress,
  sites,
  sync,
  system,
  units,
  watch,
};
