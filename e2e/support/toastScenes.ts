import type { FrameLocator } from '@playwright/test';

import { pressButton } from './findSteps';
import { startHunt } from './liveHunt';
import type { PreviewDriver } from './previewDriver';

interface ToastScene {
  name: string;
  /** The button whose press shows the toast. */
  buttonName: string;
  /** The other buttons outside the scrolling content. */
  fixedButtonNames: (string | RegExp)[];
  openScene: (preview: PreviewDriver, phone: FrameLocator) => Promise<void>;
}

export const TOAST_SCENES: ToastScene[] = [
  {
    name: 'live-map',
    buttonName: 'Flag',
    fixedButtonNames: [/^Pause/, 'End hunt', 'Log find', /layers/i],
    async openScene(preview, phone) {
      await preview.startAs('new');
      await startHunt(phone);
    },
  },
  {
    name: 'form',
    buttonName: 'Save draft',
    fixedButtonNames: ['Close', /^Review/],
    async openScene(preview) {
      await preview.startAs('new', { route: '/permissions/new' });
      await preview.setIsStorageFull(true);
    },
  },
  {
    name: 'sheet',
    buttonName: 'Start recording',
    fixedButtonNames: ['Close'],
    async openScene(preview, phone) {
      await preview.startAs('new');
      await pressButton(phone, 'Start hunt');
      await preview.setIsStorageFull(true);
    },
  },
  {
    name: 'tall-sheet',
    buttonName: 'Start recording',
    fixedButtonNames: ['Close'],
    async openScene(preview, phone) {
      await preview.startAs('sample', { isAirplaneMode: true });
      await pressButton(phone, 'Start hunt');
      await preview.setIsStorageFull(true);
    },
  },
  {
    name: 'dialog',
    buttonName: 'End and save',
    fixedButtonNames: ['Not yet'],
    async openScene(preview, phone) {
      await preview.startAs('new');
      await startHunt(phone);
      await pressButton(phone, 'End hunt');
      await preview.setIsStorageFull(true);
    },
  },
];
