import { html, MAGIC_LINK_LIFETIME_MINUTES, type Html, type SignInIntent } from '@furrow/core';
import { COLORS, RADII } from '@furrow/theme';
import sharp from 'sharp';

import type { MailContent } from '../../mail/mailer';
import { renderLogo } from '../../pages/logo';
import { formatFont } from '../../pages/stylesheet';

const LOGO_SIZE_PX = 36;
const LOGO_PIXEL_RATIO = 3;
const LOGO_CONTENT_ID = 'logo@furrow';

const LIFETIME_TEXT = `It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes.`;

const TEXT_BY_INTENT = {
  signIn: {
    title: 'Sign in to Furrow',
    instruction: `Open this link on the device where you’re signing in. ${LIFETIME_TEXT}`,
    button: 'Sign in',
    footnote:
      'If you didn’t ask to sign in, you can ignore this email. Don’t forward it to anyone.',
  },
  restore: {
    title: 'Restore your Furrow account',
    instruction: `Open this link on your phone to get your account back, with its hunts and finds. ${LIFETIME_TEXT}`,
    button: 'Restore account',
    footnote:
      'If you didn’t ask for this, ignore this email and nothing changes. Don’t forward it to anyone.',
  },
};

/** Mail clients reliably support only inline styles, opaque colors and table layouts. */
const STYLES = {
  body: `margin: 0; background: ${COLORS.background}`,
  frame: `padding: 32px 16px; background: ${COLORS.background}`,
  brand: `padding-bottom: 24px; color: ${COLORS.white}; font: ${formatFont('display', '2xl')}`,
  card: `padding: 32px 24px; border-radius: ${RADII.card}px; background: ${COLORS.surface}`,
  title: `margin: 0; color: ${COLORS.white}; font: ${formatFont('display', '3xl')}`,
  instruction: `margin: 12px 0 24px; color: ${COLORS.neutral}; font: ${formatFont('regular', 'base')}`,
  button: `display: block; padding: 16px; border-radius: 999px; background: ${COLORS.primary}; color: ${COLORS.background}; font: ${formatFont('bold', 'base')}; text-decoration: none`,
  note: `margin: 24px 0 0; color: ${COLORS.neutral}; font: ${formatFont('regular', 'sm')}`,
  link: `color: ${COLORS.accent}; word-break: break-all`,
};

function renderDocument(linkUrl: string, intent: SignInIntent): Html {
  const text = TEXT_BY_INTENT[intent];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${text.title}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.frame}">
          <table role="presentation" align="center" width="100%" style="max-width: 448px">
            <tr>
              <td align="center" style="${STYLES.brand}">
                <img
                  src="cid:${LOGO_CONTENT_ID}"
                  alt=""
                  width="${LOGO_SIZE_PX}"
                  height="${LOGO_SIZE_PX}"
                  style="vertical-align: middle"
                />
                <span style="vertical-align: middle">Furrow</span>
              </td>
            </tr>
            <tr>
              <td align="center" style="${STYLES.card}">
                <h1 style="${STYLES.title}">${text.title}</h1>
                <p style="${STYLES.instruction}">${text.instruction}</p>
                <a href="${linkUrl}" style="${STYLES.button}">${text.button}</a>
                <p style="${STYLES.note}">
                  Or paste this link into your browser:<br />
                  <a href="${linkUrl}" style="${STYLES.link}">${linkUrl}</a>
                </p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 0 24px">
                <p style="${STYLES.note}">${text.footnote}</p>
              </td>
            </tr>
          </table>
        </div>
      </body>
    </html>`;
}

/** The logo is an attached PNG: mail clients drop SVG, and a remote image reports each opening. */
export async function renderMagicLinkMail(
  linkUrl: string,
  intent: SignInIntent,
): Promise<MailContent> {
  const text = TEXT_BY_INTENT[intent];
  const logoSvg = renderLogo(LOGO_SIZE_PX * LOGO_PIXEL_RATIO).toString();
  const logoPng = await sharp(Buffer.from(logoSvg)).png().toBuffer();
  return {
    subject: text.title,
    text: [text.title, text.instruction, linkUrl, text.footnote].join('\n\n'),
    html: renderDocument(linkUrl, intent).toString(),
    attachments: [{ filename: 'furrow.png', content: logoPng, cid: LOGO_CONTENT_ID }],
  };
}
