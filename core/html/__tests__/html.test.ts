import { expect, test } from 'vitest';

import { html } from '../html';

test('escapes markup in text', () => {
  expect(String(html`<p>${'<b>A & B</b>'}</p>`)).toBe('<p>&lt;b&gt;A &amp; B&lt;/b&gt;</p>');
});

test('escapes quotes in an attribute', () => {
  expect(String(html`<a title="${`"'`}"></a>`)).toBe('<a title="&quot;&#39;"></a>');
});

test('escapes nested templates only once', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
});

test('renders nothing for an absent value, and keeps zero', () => {
  expect(String(html`<p>${[false, null, undefined, 0]}</p>`)).toBe('<p>0</p>');
});
