import { endHunt } from './support/liveHunt';
import { DESKTOP_VIEWPORT, expect, getButton, test } from './support/watch';

test.use({ viewport: DESKTOP_VIEWPORT });
test.beforeEach(({ watch }) => watch.startWithHunt());

test('watch: a tap puts a flag on the map', async ({ watch, phone }) => {
  await watch.tapDisplay(1);

  await expect(getButton(phone, /^Flag marker 1$/)).toBeVisible();
});

test('watch: a double tap puts one numbered find on the map', async ({ watch, phone }) => {
  await watch.tapDisplay(2);

  await expect(getButton(phone, /^Find marker 1: Other$/)).toBeVisible();
  await expect(watch.display.getByText('No. 1')).toBeVisible();
});

test('watch: a tap with the wrist lowered logs nothing', async ({ watch, preview }) => {
  await preview.updateWatch({ isWristRaised: false });

  await watch.tapDisplay(1);

  await expect(watch.display.getByText('0 flags · 0 finds')).toBeVisible();
});

test('watch: undo takes the find off the map', async ({ watch, phone }) => {
  await watch.tapDisplay(2);
  await getButton(phone, 'Find marker 1').waitFor();

  await watch.tapButton('Undo');

  await expect(getButton(phone, 'Find marker 1')).toBeHidden();
});

test('watch: the queue drains after a watch restart', async ({ watch, phone, panel }) => {
  await panel.getByRole('radio', { name: 'Too far' }).check();
  await watch.tapDisplay(2);
  await watch.tapDisplay(1);
  await getButton(panel, 'Restart the watch').click();
  await watch.display.getByText('2 waiting').waitFor();

  await panel.getByRole('radio', { name: 'In range' }).check();

  await expect(getButton(phone, 'Flag marker 1, and 1 more here')).toBeVisible();
  await expect(watch.display.getByText('waiting')).toBeHidden();
});

test('watch: the outbox survives a page reload', async ({ watch, phone, preview }) => {
  await preview.updateWatch({ watchLinkStatus: 'outOfRange' });
  await watch.tapDisplay(2);
  await getButton(watch.display, 'Undo').waitFor();
  await preview.reloadPage();

  await preview.updateWatch({ watchLinkStatus: 'linked' });

  await expect(getButton(phone, 'Find marker 1')).toBeVisible();
});

test('watch: a find that arrives after the hunt ended joins its summary', async ({
  watch,
  phone,
  preview,
}) => {
  await preview.updateWatch({ watchLinkStatus: 'outOfRange' });
  await watch.tapDisplay(2);
  await endHunt(phone);
  await getButton(phone, 'View hunt').waitFor();

  await preview.updateWatch({ watchLinkStatus: 'linked' });

  await expect(getButton(phone, '1 watch find to complete')).toBeVisible();
});
