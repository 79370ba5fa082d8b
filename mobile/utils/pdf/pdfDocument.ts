import { html, type Html } from '@furrow/core';
import { COLORS, LOGO } from '@furrow/theme';

import { i18n } from '../../i18n/i18n';
import { PDF_STYLESHEET } from './pdfStylesheet';

/** Data URIs by photo key. A photo that could not be loaded has no entry. */
export type PhotoUris = ReadonlyMap<string, string>;

export interface PdfDocument {
  /** What the document is, such as "Landowner’s report". */
  kind: string;
  heading: string;
  subheading: string;
  /** In order of importance, because the last ones are left out of a large document. */
  photoKeys: readonly string[];
  photoSidePx: number;
  renderBody: (photoUris: PhotoUris) => Html;
}

export type Fact = [label: string, value: string | null | undefined];

/** Omits each fact without a value. */
export function renderFacts(facts: readonly Fact[]): Html {
  const rows = facts.map(
    ([label, value]) =>
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`,
  );
  return html`<dl class="facts">${rows}</dl>`;
}

export function renderParagraphs(text: string): Html[] {
  return text.split(/[\r\n]+/).map((line) => html`<p dir="auto">${line}</p>`);
}

export function renderFigure(uri: string | undefined, caption?: Html): Html | null {
  if (!uri) return null;
  return html`<figure><img src="${uri}" alt="" />${caption}</figure>`;
}

export function getPdfTitle({ kind, heading }: PdfDocument): string {
  return i18n.t('pdf.title', { kind, heading });
}

/** The HTML that is both previewed and printed. */
export function renderPdfHtml(document: PdfDocument, photoUris: PhotoUris, date: string): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${getPdfTitle(document)}</title>
        <style>
          ${PDF_STYLESHEET}
        </style>
      </head>
      <body>
        <header>
          <svg viewBox="0 0 ${LOGO.size} ${LOGO.size}" aria-hidden="true">
            <path
              d="${LOGO.furrowPath}"
              fill="none"
              stroke="${COLORS.background}"
              stroke-width="${LOGO.furrowWidth}"
              stroke-linecap="round"
            />
            <path d="${LOGO.coinPath}" fill="${COLORS.accent}" />
          </svg>
          <p class="overline">${document.kind}</p>
          <h1 dir="auto">${document.heading}</h1>
          <p class="caption">${document.subheading}</p>
        </header>
        ${document.renderBody(photoUris)}
        <footer>${i18n.t('pdf.footer', { date })}</footer>
      </body>
    </html>`.toString();
}
