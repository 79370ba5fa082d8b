import { writeFile } from 'node:fs/promises';

import {
  OVERLAY_UPLOAD_CONTENT_TYPE,
  overlayListSchema,
  sessionSchema,
  type ProState,
} from '@furrow/core';
import { drawSampleOldMap, SAMPLE_OLD_MAP_BOUNDS } from '@furrow/dev/sampleData/sampleOldMap';
import type { TestLoginRequest } from '@furrow/dev/server/devApi';
import { test, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getServerUrl, readLatestMail } from './signIn';

/** A Pro user, and requests as that user which bypass the portal's page. */
export async function createPortalUser(page: Page, login: TestLoginRequest = {}) {
  const { request } = page;
  const url = await getServerUrl(page);
  const sessionResponse = await request.post(`${url}/dev/sessions`, { data: login });
  const { sessionToken, user } = sessionSchema.parse(await sessionResponse.json());
  const headers = { Authorization: `Bearer ${sessionToken}` };
  const email = String(user.email);

  async function setProState(proState: ProState) {
    await request.post(`${url}/dev/pro-state`, { data: { userId: user.id, proState } });
  }
  await setProState('active');

  return {
    email,
    portalUrl: `${url}/portal`,
    setProState,

    async getMailedLink(): Promise<string> {
      return (await readLatestMail(page, email)).linkUrl;
    },

    async listOverlays() {
      const response = await request.get(`${url}/overlays`, { headers });
      return overlayListSchema.parse(await response.json()).overlays;
    },

    async addSampleOverlay(name = 'Tithe map 1841') {
      const upload = await request.post(`${url}/overlays/images`, {
        headers: { ...headers, 'Content-Type': OVERLAY_UPLOAD_CONTENT_TYPE },
        data: await drawSampleOldMap(),
      });
      const { id, imageKey } = await upload.json();
      const data = { name, imageKey, bounds: SAMPLE_OLD_MAP_BOUNDS, opacity: 0.7 };
      await request.put(`${url}/overlays/${id}`, { headers, data, failOnStatusCode: true });
    },
  };
}

export type PortalUser = Awaited<ReturnType<typeof createPortalUser>>;

/** The user who is signed in on the preview's phone. */
export async function getPhoneUser(previewPage: Page): Promise<PortalUser> {
  const email = await previewPage.evaluate(async () => {
    const { services } = await window.furrowPreview.host.appProcess.waitForApp();
    return String(services.sessionService.store.getState().user?.email);
  });
  return createPortalUser(previewPage, { email });
}

export async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await page.getByText('Check your email').waitFor();
}

export async function followMailedLink(page: Page, user: PortalUser) {
  await page.goto(await user.getMailedLink());
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(user.portalUrl);
}

export async function signInToPortal(page: Page, user: PortalUser) {
  await page.goto(user.portalUrl);
  await requestLink(page, user.email);
  await followMailedLink(page, user);
}

/** Ends the page's session on the server only. */
export function revokePortalSession(page: Page) {
  return page.evaluate(async () => {
    const { sessionToken } = JSON.parse(String(localStorage.getItem('furrow.session')));
    await fetch('/auth/sign-out', {
      method: 'POST',
      headers: { Authorization: `Bearer ${sessionToken}` },
    });
  });
}

/** Goes through the disk, because Playwright copies a large buffer into the page very slowly. */
export async function chooseFile(page: Page, fileName: string, bytes: Buffer) {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, bytes);
  await page.getByLabel('Choose an image').setInputFiles(filePath);
}

export function createSolidPng(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 3, background } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

export async function dragBy(locator: Locator, offsetX: number, offsetY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Cannot drag ${locator}: it is not visible`);
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, { steps: 5 });
  await mouse.up();
}

export function waitForEditor(page: Page) {
  return page.locator('[data-testid="editor-map"][aria-busy="false"]').waitFor();
}

/** Signs in as a new Pro user with one overlay, and opens it in the editor. */
export async function openSampleEditor(
  page: Page,
  login: TestLoginRequest = {},
): Promise<PortalUser> {
  const user = await createPortalUser(page, login);
  await user.addSampleOverlay();
  await signInToPortal(page, user);
  await page.getByRole('link', { name: 'Edit Tithe map 1841' }).click();
  await waitForEditor(page);
  return user;
}
