// Installs the loader that `import()` needs.
import 'expo';
import '@expo/metro-runtime';
import '@furrow/mobile/global.css';

import { PHONE_FRAME_NAME } from './preview/phoneFrameName';

// The page and the phone's frame share this entry, and each loads only its own modules.
if (window.name === PHONE_FRAME_NAME) {
  void import('./preview/phone/startPhone').then(({ startPhone }) => startPhone());
} else {
  void import('./preview/startPreview').then(({ startPreview }) => startPreview());
}
