import { get, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** A quoted address of a web bundle, in a script tag or in the path table of an `import()`. */
const BUNDLE_PATH_PATTERN = /(?<=")\/[^"\s]+\.bundle\?platform=web[^"\s]*(?=")/g;

/** Not `fetch`, whose five-minute timeout is too short for a first build on a slow machine. */
function sendRequest(url: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    get(url, { headers: { Accept: 'text/html' } }, resolve).on('error', reject);
  });
}

/**
 * Metro builds a bundle at its first request. This requests `pageUrl` and every bundle that it
 * loads, directly or through `import()`. Metro itself reports a bundle that fails to build.
 */
export async function buildBundles(pageUrl: string): Promise<void> {
  const urls = new Set([pageUrl]);
  // The iterator of a Set also visits the entries that are added during the loop.
  for (const url of urls) {
    const body = await readText(await sendRequest(url));
    for (const bundlePath of body.match(BUNDLE_PATH_PATTERN) ?? []) {
      urls.add(new URL(bundlePath, pageUrl).href);
    }
  }
}
