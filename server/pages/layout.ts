import { html, type Html } from '@furrow/core';
import { COLORS } from '@furrow/theme';

import { renderLogo } from './logo';
import { STYLESHEET_PATH, type PageTone } from './stylesheet';

/** Stroked paths in a square of 24. */
const ICON_PATHS = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M12 7.5V12l3 2M3 12a9 9 0 1 0 18 0a9 9 0 1 0 -18 0',
  alert: 'M12 7.5v5M12 16.25v0.25M3 12a9 9 0 1 0 18 0a9 9 0 1 0 -18 0',
};

interface Page {
  title: string;
  content: Html;
  /** Loaded after the shared stylesheet. */
  stylesheetPath?: string;
}

export interface Notice {
  tone: PageTone;
  icon: keyof typeof ICON_PATHS;
  title: string;
  message: string;
  action?: { label: string; url: string };
  footnote?: string;
}

/** The document around every server-rendered page. */
export function renderPage({ title, content, stylesheetPath }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <meta name="theme-color" content="${COLORS.background}" />
        <title>${title} · Furrow</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
        ${stylesheetPath && html`<link rel="stylesheet" href="${stylesheetPath}" />`}
      </head>
      <body>
        <header class="brand">${renderLogo(32)}<span>Furrow</span></header>
        <main>${content}</main>
      </body>
    </html>`.toString();
}

/** A page with one message and at most one button. */
export function renderNoticePage({ tone, icon, title, message, action, footnote }: Notice): string {
  return renderPage({
    title,
    content: html`<section class="card notice tone-${tone}">
        <svg class="notice-icon" viewBox="0 0 24 24" aria-hidden="true">
          <path d="${ICON_PATHS[icon]}" />
        </svg>
        <h1>${title}</h1>
        <p>${message}</p>
        ${action && html`<a class="button" href="${action.url}">${action.label}</a>`}
      </section>
      ${footnote && html`<p class="footnote">${footnote}</p>`}`,
  });
}
