import { html, type Html, type PermissionAnswer } from '@furrow/core';

import type { AnswerForm } from '../answerInput';

const OPTIONS: { answer: PermissionAnswer; label: string; description: string }[] = [
  {
    answer: 'granted',
    label: 'Approve',
    description: 'I can give permission for this land, and I give it on these terms.',
  },
  { answer: 'declined', label: 'Decline', description: 'I don’t give permission.' },
];

/** The fragment in `action` scrolls a page that has errors back to the form. */
export function renderAnswerForm({ values, errors }: AnswerForm): Html {
  const answerError = errors.answer?.[0];
  const signatureError = errors.signatureName?.[0];
  return html`<form id="answer" class="card" method="post" action="#answer">
    <fieldset aria-describedby="answer-error">
      <legend><h2>Your answer</h2></legend>
      ${OPTIONS.map(
        ({ answer, label, description }) =>
          html`<label class="option option-${answer}">
            <input
              type="radio"
              name="answer"
              value="${answer}"
              ${values.answer === answer && 'checked'}
            />
            <span><strong>${label}</strong> ${description}</span>
          </label>`,
      )}
      <p id="answer-error" class="field-error" role="alert">${answerError}</p>
    </fieldset>
    <label class="field-label" for="signature">Sign with your full name</label>
    <input
      id="signature"
      class="field"
      type="text"
      name="signatureName"
      value="${values.signatureName}"
      autocomplete="name"
      autocapitalize="words"
      spellcheck="false"
      aria-required="true"
      aria-invalid="${String(signatureError !== undefined)}"
      aria-describedby="name-error"
    />
    <p id="name-error" class="field-error" role="alert">${signatureError}</p>
    <button class="button screen-only" type="submit">Sign and send</button>
    <p class="hint screen-only">You can answer once. You’ll then get a copy to print or save.</p>
  </form>`;
}
