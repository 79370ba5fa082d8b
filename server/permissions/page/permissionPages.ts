import { getLocalDate, html, type Html, type Payload } from '@furrow/core';

import { renderNoticePage, renderPage, type Notice } from '../../pages/layout';
import type { PageTone } from '../../pages/stylesheet';
import type { AnswerForm } from '../answerInput';
import type { ClosedLink } from '../shareLinks';
import { renderAnswerForm } from './answerForm';
import { formatDate, renderFact } from './formatters';
import { PERMISSION_STYLESHEET_PATH } from './permissionStylesheet';
import { renderSitePlan } from './sitePlan';

const NOTICE_BY_STATE: Record<ClosedLink['state'], Notice> = {
  answered: {
    tone: 'neutral',
    icon: 'check',
    title: 'Already answered',
    message: 'This request has been signed, and the first answer is the one that counts.',
    footnote: 'Changed your mind, or need a copy? Ask the person who sent you the link.',
  },
  unavailable: {
    tone: 'warning',
    icon: 'clock',
    title: 'No longer available',
    message: 'This request was withdrawn or its dates have passed. There’s nothing you need to do.',
    footnote: 'Expecting a request? Check that you opened the whole link, or ask for a new one.',
  },
};

interface PermissionPage {
  /** Link previews in chat apps show it, so it names no person or site. */
  title: string;
  tone: PageTone;
  summary: Html;
  /** The form or the signature. */
  answerSection: Html;
}

function renderName(name: string | null): Html {
  return html`<strong dir="auto">${name}</strong>`;
}

function renderTerms({ validFrom, validTo, conditions }: Payload<'permission'>): Html {
  const conditionLines = (conditions || 'None stated.').split(/[\r\n]+/);
  return html`<section class="card">
    <h2>The terms</h2>
    <dl class="facts">
      ${renderFact('First day', validFrom && formatDate(validFrom))}
      ${renderFact('Last day', validTo ? formatDate(validTo) : 'Until further notice')}
      <div class="conditions">
        <dt>Conditions</dt>
        <dd>${conditionLines.map((line) => html`<p dir="auto">${line}</p>`)}</dd>
      </div>
    </dl>
  </section>`;
}

function renderPermissionPage(
  permission: Payload<'permission'>,
  { title, tone, summary, answerSection }: PermissionPage,
): string {
  const { siteName, boundary, answer } = permission;
  return renderPage({
    title,
    stylesheetPath: PERMISSION_STYLESHEET_PATH,
    content: html`<div class="intro tone-${tone}">
        <p class="chip">${title}</p>
        <h1 dir="auto">${siteName}</h1>
        ${summary}
      </div>
      <div class="columns">
        <div>
          ${boundary && renderSitePlan(boundary, { tone, isVertexListOpen: answer !== null })}
        </div>
        <div>${renderTerms(permission)}${answerSection}</div>
      </div>
      <p class="footnote">
        The sender wrote this request. Furrow doesn’t check anyone’s identity.
      </p>`,
  });
}

export function renderRequestPage(permission: Payload<'permission'>, form: AnswerForm): string {
  const { requesterName, ownerName } = permission;
  return renderPermissionPage(permission, {
    title: 'Permission request',
    tone: 'accent',
    summary: html`<p class="summary">
      ${renderName(requesterName)} asks ${renderName(ownerName)} for permission to metal detect on
      the land shown below.
    </p>`,
    answerSection: renderAnswerForm(form),
  });
}

export function renderReceiptPage(permission: Payload<'permission'>): string {
  const { requesterName, ownerName, answer, signatureName, respondedAt, timeZone } = permission;
  const isGranted = answer === 'granted';
  const signedDate = respondedAt && formatDate(getLocalDate(Date.parse(respondedAt), timeZone));
  return renderPermissionPage(permission, {
    title: isGranted ? 'Permission granted' : 'Request declined',
    tone: isGranted ? 'success' : 'error',
    summary: html`<p class="summary">
        ${renderName(ownerName)} ${isGranted ? 'gives' : 'does not give'}
        ${renderName(requesterName)} permission to metal detect on this land.
      </p>
      <p class="callout screen-only" role="status">
        <strong>Thank you. Your answer is sent.</strong> Print or save this page now if you’d like a
        copy. For privacy, opening the link again won’t show it.
      </p>`,
    answerSection: html`<section class="card">
      <h2>${isGranted ? 'Approved by' : 'Declined by'}</h2>
      <p class="signature" dir="auto">${signatureName}</p>
      <p class="hint">Signed on ${signedDate}</p>
    </section>`,
  });
}

export function renderClosedPage({ state }: ClosedLink): string {
  return renderNoticePage(NOTICE_BY_STATE[state]);
}
