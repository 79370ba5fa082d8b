import type { FrameLocator, Page } from '@playwright/test';

const ITEMS = [
  'Edward I penny,Silver',
  'Musket ball,Lead',
  'Gilt button,Cu alloy',
  'Farm token,Lead',
  'Annular brooch,Bronze',
];

/** 42 finds around the preview's farm, of which 2 have no position, and a total. */
export const FINDS_CSV = [
  'My finds,,,,,,,',
  'No,Item,Metal,Date found,NGR,Depth (in),Condition',
  ...Array.from({ length: 42 }, (_, index) => {
    const date = `${(index % 28) + 1}/${(index % 12) + 1}/${2016 + (index % 10)}`;
    const gridReference =
      index < 40 ? `SP ${41_760 + ((index ** 2 * 37) % 170)} ${30_520 + ((index * 53) % 83)}` : '';
    return `${index + 1},${ITEMS[index % ITEMS.length]},${date},${gridReference},${(index % 8) + 2},Fair`;
  }),
  'Total,42',
].join('\n');

/** An outline, a path without times and a pin, as Google Earth saves them. */
export const FIELD_KML = `<kml><Document>
<Placemark><name>Top Field</name><Polygon><outerBoundaryIs><LinearRing><coordinates>
-1.3934,51.9716,0 -1.3912,51.9715,0 -1.3911,51.9724,0 -1.3932,51.9725,0 -1.3934,51.9716,0
</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>
<Placemark><name>Autumn rally</name><LineString><coordinates>
-1.393,51.9718 -1.3915,51.9718 -1.3915,51.972 -1.393,51.972 -1.393,51.9722 -1.3916,51.9722
</coordinates></LineString></Placemark>
<Placemark><name>Groat</name><Point><coordinates>-1.3921,51.972</coordinates></Point></Placemark>
</Document></kml>`;

export async function chooseFile(
  page: Page,
  phone: FrameLocator,
  name: string,
  contents: string | Buffer,
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await phone.getByRole('button', { name: /(Choose|Import) a(nother)? file/ }).click();
  await (
    await chooserEvent
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}
