import { screen } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { DATA_CATEGORIES } from '../../../constants/privacy';
import { privacy } from '../../../i18n/en/account/privacy';
import { createTestApp } from '../../../test-utils/createTestApp';
import { renderApp } from '../../../test-utils/renderApp';

const MANIFEST = appConfig.expo.ios.privacyManifests;
const DECLARATIONS = MANIFEST.NSPrivacyCollectedDataTypes;

/** The manifest's data types that each paragraph of the screen describes. */
const DATA_TYPES_BY_CATEGORY = {
  location: ['PreciseLocation', 'CoarseLocation'],
  userContent: ['PhotosorVideos', 'OtherUserContent', 'CustomerSupport'],
  contactInfo: ['EmailAddress', 'Name', 'PhoneNumber'],
  identifiers: ['UserID', 'DeviceID'],
  purchases: ['PurchaseHistory'],
  usageData: ['OtherUsageData'],
  diagnostics: ['OtherDiagnosticData'],
};

function getDataType(declaration) {
  return declaration.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', '');
}

test('declares exactly the data types that the privacy screen displays', async () => {
  await renderApp(await createTestApp(), '/privacy');

  const displayedTypes = DATA_CATEGORIES.filter(({ name }) =>
    screen.queryByText(privacy.collected[name].message),
  ).flatMap(({ name }) => DATA_TYPES_BY_CATEGORY[name]);

  expect(DECLARATIONS.map(getDataType)).toStrictEqual(displayedTypes);
});

test('declares no tracking', () => {
  const trackedTypes = DECLARATIONS.filter((type) => type.NSPrivacyCollectedDataTypeTracking);

  expect(MANIFEST).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  expect(trackedTypes).toEqual([]);
});

test('links every data type to the user except the position of a contribution', () => {
  const unlinkedTypes = DECLARATIONS.filter((type) => !type.NSPrivacyCollectedDataTypeLinked);

  expect(unlinkedTypes.map(getDataType)).toEqual(['CoarseLocation']);
});
