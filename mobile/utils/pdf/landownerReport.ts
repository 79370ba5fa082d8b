import {
  computeTrashTotals,
  countFinds,
  countFindsByHunt,
  getDurationSeconds,
  html,
  isTrash,
  sortByTime,
  type Find,
  type Html,
  type SiteSummary,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { createMemo } from '../createMemo';
import { formatFindLabel, formatQuantity } from '../finds/findTitle';
import { formatNumber, joinCaption, type MeasureFormatters } from '../measureFormatters';
import { formatCalendarDate } from '../permissions/permissionTexts';
import { describeFinds, describeTrash } from '../permissions/totalTexts';
import { formatDuration } from '../timeFormatters';
import {
  renderFacts,
  renderFigure,
  type Fact,
  type PdfDocument,
  type PhotoUris,
} from './pdfDocument';
import {
  getRecordDate,
  selectReportRecords,
  type ReportPeriod,
  type ReportRecords,
} from './reportPeriod';

const PHOTO_SIDE_PX = 500;

/** Finds are listed by time, so most have the date of the previous one. */
const memoizeDateText = createMemo<string>();

/** Reads no field that the user types, because any of them can name a findspot. */
function describeFind(find: Find): [label: string, description: string] {
  const { category, findNumber, material } = find;
  const date = getRecordDate(find);
  return [
    joinCaption([
      findNumber !== null && formatFindLabel(find),
      memoizeDateText([date], () => formatCalendarDate(date)),
    ]),
    joinCaption([
      category === 'other'
        ? i18n.t('pdf.report.otherFind')
        : i18n.t(`finds.categories.singular.${category}`),
      material && material !== 'other' && i18n.t(`finds.materials.${material}`),
      formatQuantity(find),
    ]),
  ];
}

function renderStats({ visits, finds }: ReportRecords, formatters: MeasureFormatters): Html {
  const totalSeconds = visits.reduce((sum, visit) => sum + getDurationSeconds(visit), 0);
  const { itemCount, weightKg } = computeTrashTotals(finds, visits);
  const trash =
    weightKg > 0
      ? formatters.formatWeight(weightKg).text
      : i18n.t('permissions.sharing.counts.trash', { count: itemCount });
  const stats: Fact[] = [
    [i18n.t('pdf.report.visits'), visits.length > 0 ? formatNumber(visits.length) : null],
    [i18n.t('pdf.report.time'), totalSeconds > 0 ? formatDuration(totalSeconds) : null],
    [i18n.t('pdf.report.finds'), formatNumber(countFinds(finds))],
    [i18n.t('pdf.report.trash'), weightKg > 0 || itemCount > 0 ? trash : null],
  ];
  const tiles = stats.map(
    ([label, value]) =>
      value && html`<div><b>${value}</b><span class="caption">${label}</span></div>`,
  );
  return html`<div class="stats">${tiles}</div>`;
}

function getCoverUri({ photoKeys: [photoKey] }: Find, photoUris: PhotoUris): string | undefined {
  return photoKey && photoUris.get(photoKey);
}

function renderGallery(finds: readonly Find[], photoUris: PhotoUris): Html {
  const figures = finds.map((find) => {
    const uri = getCoverUri(find, photoUris);
    if (!uri) return null;
    const [label, description] = describeFind(find);
    return renderFigure(
      uri,
      html`<b>${description}</b>
        <p class="caption">${label}</p>`,
    );
  });
  return html`<div class="gallery">${figures}</div>`;
}

function renderFinds(finds: readonly Find[], photoUris: PhotoUris): Html {
  const unpicturedFinds = finds.filter((find) => !getCoverUri(find, photoUris));
  return html`<h2>${i18n.t('pdf.report.finds')}</h2>
    <p class="lead">${finds.length > 0 ? describeFinds(finds) : i18n.t('pdf.report.noFinds')}</p>
    ${renderGallery(finds, photoUris)} ${renderFacts(unpicturedFinds.map(describeFind))}`;
}

function renderVisits({ visits, finds }: ReportRecords): Html | null {
  if (visits.length === 0) return null;
  const findCounts = countFindsByHunt(finds);
  const rows = sortByTime(visits, ({ startedAt }) => startedAt).map((visit): Fact => {
    const count = findCounts.get(visit.id) ?? 0;
    return [
      formatCalendarDate(getRecordDate(visit)),
      joinCaption([formatDuration(getDurationSeconds(visit)), i18n.t('pdf.findCount', { count })]),
    ];
  });
  return html`<h2>${i18n.t('pdf.report.visits')}</h2>
    ${renderFacts(rows)}`;
}

/** It holds no position, map or trail, and no text of the user's except the site's name. */
export function buildLandownerReport(
  summary: SiteSummary,
  period: ReportPeriod,
  formatters: MeasureFormatters,
): PdfDocument {
  const records = selectReportRecords(summary, period);
  const sortedFinds = sortByTime(records.finds, ({ createdAt }) => createdAt);
  const finds = sortedFinds.filter((find) => !isTrash(find));
  const trash = sortedFinds.filter(isTrash);
  const trashText = describeTrash(trash, records.visits, formatters);
  const dates = new Set([period.firstDate, period.lastDate]);

  return {
    kind: i18n.t('pdf.report.title'),
    heading: summary.site.name,
    subheading: [...dates].map(formatCalendarDate).join(' – '),
    photoKeys: [...finds, ...trash].flatMap(({ photoKeys }) => photoKeys.slice(0, 1)),
    photoSidePx: PHOTO_SIDE_PX,
    renderBody(photoUris) {
      const sections = [
        renderStats(records, formatters),
        renderFinds(finds, photoUris),
        trashText &&
          html`<h2>${i18n.t('pdf.report.trash')}</h2>
            <p class="lead">${trashText}</p>`,
        renderGallery(trash, photoUris),
        renderVisits(records),
      ];
      return html`${sections}`;
    },
  };
}
