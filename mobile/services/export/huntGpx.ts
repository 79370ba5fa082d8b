import {
  formatTimestamp,
  hasPosition,
  type Find,
  type Flag,
  type Hunt,
  type Position,
  type TrackPoint,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { getFindTitle } from '../../utils/finds/findTitle';
import { getHuntTitle } from '../../utils/hunts/huntTitle';

/** XML 1.0 cannot represent these characters, even as references. */
const INVALID_XML_PATTERN = /[^\t\n\r\u0020-\uFFFD]/g;

interface HuntContents {
  hunt: Hunt;
  finds: readonly Find[];
  flags: readonly Flag[];
  segments: readonly TrackPoint[][];
}

function formatElement(name: string, text: string | null): string {
  if (!text) return '';
  const escapedText = text
    .replace(INVALID_XML_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return `<${name}>${escapedText}</${name}>`;
}

/** The GPX schema fixes the order of an element's children. */
function formatElements(textsByName: Record<string, string | null>): string {
  return Object.entries(textsByName)
    .map(([name, text]) => formatElement(name, text))
    .join('');
}

function formatPoint(
  name: 'wpt' | 'trkpt',
  { lat, lon }: Position,
  children: Record<string, string | null>,
): string {
  const attributes = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
  return `<${name} ${attributes}>${formatElements(children)}</${name}>`;
}

function formatFind(find: Find & Position): string {
  const { createdAt: time, notes: desc, category: type } = find;
  return formatPoint('wpt', find, { time, name: getFindTitle(find), desc, type });
}

function formatFlag(flag: Flag & Position): string {
  const name = i18n.t('export.flagName');
  return formatPoint('wpt', flag, { time: flag.createdAt, name, desc: flag.note, type: 'flag' });
}

function formatTrackPoint(point: TrackPoint): string {
  return formatPoint('trkpt', point, { time: formatTimestamp(point.recordedAtMs) });
}

export function* generateGpxLines({
  hunt,
  finds,
  flags,
  segments,
}: HuntContents): Generator<string> {
  const name = getHuntTitle(hunt);
  yield '<?xml version="1.0" encoding="UTF-8"?>';
  yield '<gpx version="1.1" creator="Furrow" xmlns="http://www.topografix.com/GPX/1/1">';
  yield `<metadata>${formatElements({ name, time: hunt.startedAt })}</metadata>`;
  for (const find of finds.filter(hasPosition)) yield formatFind(find);
  for (const flag of flags.filter(hasPosition)) yield formatFlag(flag);
  yield `<trk>${formatElements({ name, desc: hunt.notes })}`;
  for (const points of segments) {
    yield '<trkseg>';
    for (const point of points) yield formatTrackPoint(point);
    yield '</trkseg>';
  }
  yield '</trk>';
  yield '</gpx>';
}
