import { test } from '../support/fixtures';
import { recordFinishedHunt } from '../support/huntRecords';

test('privacy and about', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/privacy' });
  await captureScreen('privacy');

  await phone.getByText('Delete your account').evaluate((element) => element.scrollIntoView());
  await captureScreen('privacy-recipients');

  await preview.openRoute('/about');
  await captureScreen('about');
});

test('contributions', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/contributions' });
  await captureScreen('contributions-off');

  await phone.getByText('This sample uses').evaluate((element) => element.scrollIntoView());
  await captureScreen('contributions-sample');

  await phone.getByRole('switch').click();
  await recordFinishedHunt(preview, [{ walkM: 20 }]);
  await phone.getByText('1 sent from this phone').waitFor();
  await phone.getByText('Badge earned').click();
  await captureScreen('contributions-on');

  await preview.setIsAirplaneMode(true);
  await phone.getByRole('switch').click();
  await captureScreen('contributions-withdraw');

  await phone.getByRole('button', { name: 'Stop and delete' }).click();
  await phone.getByText('Stop contributing?').waitFor({ state: 'detached' });
  await captureScreen('contributions-withdrawal-pending');
});

test('feedback', async ({ preview, phone, captureScreen }) => {
  const sendButton = phone.getByRole('button', { name: 'Send', exact: true });
  await preview.startAs('new', { route: '/more' });
  await phone.getByText('About Furrow').evaluate((element) => element.scrollIntoView());
  await captureScreen('more-end');

  const account = await preview.getAccount();
  await account.evaluate(({ errorLog }) => errorLog.logError('saveFind', new RangeError()));
  await phone.getByRole('button', { name: 'Send feedback' }).click();
  await captureScreen('feedback');

  await sendButton.click();
  await captureScreen('feedback-invalid');

  await phone.getByRole('textbox', { name: 'Message' }).fill('A find took two tries to save.');
  await phone.getByRole('switch').click();
  await captureScreen('feedback-diagnostics');

  await preview.setIsAirplaneMode(true);
  await sendButton.click();
  await phone.getByText('Saved to send later').waitFor();
  await captureScreen('feedback-queued');

  await preview.setIsAirplaneMode(false);
  await phone.getByText('Thank you').waitFor();
  await captureScreen('feedback-sent');
});
