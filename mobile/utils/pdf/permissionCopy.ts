import {
  getBoundaryAreaM2,
  getBoundaryPolygons,
  getBoundaryVertices,
  getLocalDate,
  getUnsignedAgreementType,
  html,
  isAnswerCopy,
  renderBoundaryPlan,
  type Boundary,
  type Html,
  type Permission,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatPosition, joinCaption, type MeasureFormatters } from '../measureFormatters';
import type { PermissionEntry } from '../permissions/permissionList';
import {
  describePeriod,
  formatCalendarDate,
  getPermissionTitle,
} from '../permissions/permissionTexts';
import {
  renderFacts,
  renderFigure,
  renderParagraphs,
  type PdfDocument,
  type PhotoUris,
} from './pdfDocument';

/** Keeps a photographed page legible. */
const PHOTO_SIDE_PX = 1600;

function renderAgreement(permission: Permission): Html {
  const { respondedAt, signatureName, timeZone } = permission;
  if (!respondedAt || !signatureName) {
    return html`<p class="box unsigned">${i18n.t('pdf.permission.unsigned')}</p>`;
  }
  const date = formatCalendarDate(getLocalDate(Date.parse(respondedAt), timeZone));
  if (isAnswerCopy(permission)) {
    const text = i18n.t('pdf.permission.answerCopy', { signatureName, date });
    return html`<p class="box unsigned">${text}</p>`;
  }
  return html`<div class="box">
    <p class="overline">${i18n.t('permissions.response.granted')}</p>
    <p class="signature" dir="auto">${signatureName}</p>
    <p class="caption">${i18n.t('pdf.permission.signedOn', { date })}</p>
  </div>`;
}

function renderLand(boundary: Boundary, { formatArea }: MeasureFormatters): Html {
  const polygons = getBoundaryPolygons(boundary);
  const fields = polygons.map((polygon, index) => {
    const label = joinCaption([
      polygons.length > 1 && i18n.t('permissions.boundary.field', { fieldNumber: index + 1 }),
      formatArea(getBoundaryAreaM2(polygon)).text,
    ]);
    const corners = getBoundaryVertices(polygon).map(formatPosition).join('; ');
    return html`<p><b>${label}</b></p>
      <p class="caption">${i18n.t('pdf.permission.corners', { corners })}</p>`;
  });
  return html`<h2>${i18n.t('pdf.permission.land')}</h2>
    ${renderBoundaryPlan(boundary, i18n.t('permissions.boundary.map'))} ${fields}`;
}

function renderScans({ photoKeys }: Permission, photoUris: PhotoUris): Html | null {
  if (photoUris.size === 0) return null;
  return html`<h2>${i18n.t('permissions.agreement.photos')}</h2>
    <div class="gallery scans">${photoKeys.map((key) => renderFigure(photoUris.get(key)))}</div>`;
}

/** For a permission that has an `agreementType`. */
export function buildPermissionCopy(
  { permission, state }: PermissionEntry,
  formatters: MeasureFormatters,
): PdfDocument {
  const { boundary, conditions, ownerName, ownerContact, requesterName } = permission;
  const hasEnded = state === 'expired' || state === 'revoked';
  const unsignedType = isAnswerCopy(permission) ? 'copy' : getUnsignedAgreementType(permission);
  const sections = [
    hasEnded && html`<p class="box"><b>${i18n.t(`pdf.permission.${state}`)}</b></p>`,
    renderAgreement(permission),
    html`<h2>${i18n.t('pdf.permission.parties')}</h2>`,
    renderFacts([
      [i18n.t('permissions.form.ownerName'), ownerName],
      [i18n.t('pdf.permission.contact'), ownerContact],
      [i18n.t('permissions.detail.requester'), requesterName],
    ]),
    html`<h2>${i18n.t('permissions.form.conditions')}</h2>`,
    renderParagraphs(conditions || i18n.t('pdf.permission.noConditions')),
    boundary && renderLand(boundary, formatters),
  ];
  return {
    kind: i18n.t(`pdf.permission.kinds.${unsignedType ?? 'signed'}`),
    heading: getPermissionTitle(permission),
    subheading: describePeriod(permission),
    photoKeys: permission.photoKeys,
    photoSidePx: PHOTO_SIDE_PX,
    renderBody: (photoUris) => html`${sections}${renderScans(permission, photoUris)}`,
  };
}
