import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoPhotoPicker } from '../expoPhotoPicker';

const nativeModule = installFakeModule('ExponentImagePicker');
const URI = 'file:///cache/1.jpg';

/** As in the native source, `selectionLimit` 0 is unlimited, and `exif` must be requested. */
function selectPhotos(...exifTagsByPhoto) {
  nativeModule.launchImageLibraryAsync = async (options) => {
    if (!Array.isArray(options.mediaTypes)) throw new Error('Cannot cast mediaTypes to an array');
    const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
    const assets = exifTagsByPhoto
      .slice(0, limit)
      .map((tags) => ({ uri: URI, exif: options.exif ? tags : null }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  };
}

test('returns no photos when the user cancels', async () => {
  selectPhotos();

  expect(await expoPhotoPicker.pickPhotos(6)).toEqual([]);
});

test('limits the selection to maxCount', async () => {
  selectPhotos({}, {}, {});

  expect(await expoPhotoPicker.pickPhotos(2)).toHaveLength(2);
});

test('reads the time zone and the hemispheres that iOS reports', async () => {
  selectPhotos({
    DateTimeOriginal: '2026:07:04 11:22:05',
    OffsetTimeOriginal: '+01:00',
    GPSLatitude: 51.972,
    GPSLatitudeRef: 'N',
    GPSLongitude: 1.3925,
    GPSLongitudeRef: 'W',
  });

  expect(await expoPhotoPicker.pickPhotos(6)).toEqual([
    {
      uri: URI,
      takenAtMs: Date.parse('2026-07-04T10:22:05Z'),
      position: { lat: 51.972, lon: -1.3925 },
    },
  ]);
});

test("reads Android's time in the phone's zone, and ignores its redacted position", async () => {
  selectPhotos({ DateTimeOriginal: '2026:07:04 11:22:05', GPSLatitude: 0, GPSLongitude: 0 });

  expect(await expoPhotoPicker.pickPhotos(6)).toEqual([
    { uri: URI, takenAtMs: new Date(2026, 6, 4, 11, 22, 5).getTime(), position: null },
  ]);
});

test.each([null, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'reads no date from %o',
  async (tags) => {
    selectPhotos(tags);

    expect(await expoPhotoPicker.pickPhotos(6)).toEqual([
      { uri: URI, takenAtMs: null, position: null },
    ]);
  },
);

test('returns the selection that was made while Android had killed the app', async () => {
  nativeModule.getPendingResultAsync = async () => ({ canceled: false, assets: [{ uri: URI }] });

  expect(await expoPhotoPicker.getPendingPhotos()).toMatchObject([{ uri: URI }]);
});

test.each([
  ['on iOS, which lacks the function', undefined],
  ['when Android has no result', async () => null],
  ['for an error result', async () => ({ code: 'ERR_FAILED_TO_READ', message: '' })],
])('returns no pending photos %s', async (_name, getPendingResultAsync) => {
  nativeModule.getPendingResultAsync = getPendingResultAsync;

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual([]);
});
