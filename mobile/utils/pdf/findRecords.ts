import {
  formatCoordinates,
  formatGridReference,
  hasPosition,
  html,
  sortByTime,
  type Find,
  type Html,
  type Permission,
  type Site,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatFindLabel } from '../finds/findTitle';
import { formatNumber, joinCaption, type MeasureFormatters } from '../measureFormatters';
import { formatLocalTime } from '../timeFormatters';
import {
  renderFacts,
  renderFigure,
  renderParagraphs,
  type Fact,
  type PdfDocument,
  type PhotoUris,
} from './pdfDocument';

const PHOTO_SIDE_PX = 1000;

export interface FindRecord {
  find: Find;
  site: Site | null;
  permission: Permission | undefined;
  companions: readonly Find[];
}

function listObjectFacts(find: Find, { formatWeight, formatDepth }: MeasureFormatters): Fact[] {
  const { category, material, quantity, weightKg, depthCm } = find;
  return [
    [i18n.t('pdf.records.type'), i18n.t(`finds.categories.singular.${category}`)],
    [i18n.t('finds.form.labels.material'), material && i18n.t(`finds.materials.${material}`)],
    [i18n.t('pdf.records.quantity'), quantity > 1 ? formatNumber(quantity) : null],
    [i18n.t('finds.detail.estAge'), find.estAge],
    [i18n.t('finds.detail.weight'), weightKg === null ? null : formatWeight(weightKg).text],
    [i18n.t('finds.detail.depth'), depthCm === null ? null : formatDepth(depthCm).text],
  ];
}

function listFindspotFacts(find: Find, { formatAccuracy }: MeasureFormatters): Fact[] {
  if (!hasPosition(find))
    return [[i18n.t('finds.detail.findspot'), i18n.t('pdf.records.unrecorded')]];
  const { accuracyM } = find;
  return [
    [i18n.t('pdf.records.gridReference'), formatGridReference(find)],
    [i18n.t('pdf.records.coordinates'), formatCoordinates(find)],
    [
      i18n.t('pdf.records.accuracy'),
      accuracyM === null ? i18n.t('pdf.records.unrecorded') : formatAccuracy(accuracyM),
    ],
  ];
}

function renderRecord(
  { find, site, permission, companions }: FindRecord,
  formatters: MeasureFormatters,
  photoUris: PhotoUris,
): Html {
  const { notes, photoKeys, title } = find;
  const facts = renderFacts([
    ...listObjectFacts(find, formatters),
    [
      i18n.t('finds.detail.foundAt'),
      formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'date'),
    ],
    [i18n.t('finds.detail.foundWith'), companions.map(formatFindLabel).join(', ')],
    [i18n.t('pdf.records.site'), site?.name],
    ...listFindspotFacts(find, formatters),
    [i18n.t('permissions.form.ownerName'), permission?.ownerName],
    [i18n.t('pdf.records.finder'), permission?.requesterName],
    [i18n.t('pdf.records.reference'), find.reportReference],
  ]);
  return html`<article>
    <h2>${formatFindLabel(find)}${title && html` · <bdi>${title}</bdi>`}</h2>
    <div class="gallery">${photoKeys.map((key) => renderFigure(photoUris.get(key)))}</div>
    ${facts}
    ${
      notes &&
      html`<h3>${i18n.t('pdf.records.notes')}</h3>
        ${renderParagraphs(notes)}`
    }
  </article>`;
}

/** Every find's first photo precedes any find's second. */
function listPhotoKeys(records: readonly FindRecord[]): string[] {
  return records
    .flatMap(({ find }) => find.photoKeys.map((photoKey, index) => ({ photoKey, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ photoKey }) => photoKey);
}

export function buildFindRecords(
  unsortedRecords: readonly FindRecord[],
  formatters: MeasureFormatters,
): PdfDocument {
  const records = sortByTime(unsortedRecords, ({ find }) => find.createdAt);
  const count = records.length;
  const [site, ...otherSites] = new Set(records.map((record) => record.site));
  const singleFind = count === 1 ? records[0]?.find : undefined;
  return {
    kind: i18n.t('pdf.records.kind', { count }),
    heading: joinCaption([
      singleFind ? formatFindLabel(singleFind) : i18n.t('pdf.findCount', { count }),
      otherSites.length === 0 && site?.name,
    ]),
    subheading: i18n.t('pdf.records.confidential'),
    photoKeys: listPhotoKeys(records),
    photoSidePx: PHOTO_SIDE_PX,
    renderBody: (photoUris) =>
      html`${records.map((record) => renderRecord(record, formatters, photoUris))}`,
  };
}
