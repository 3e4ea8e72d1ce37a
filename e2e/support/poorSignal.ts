import { createHash } from 'node:crypto';
import { expect } from './fixtures';

// The app's own files are on the phone, and the stand-ins play other people's servers.
const isApiCall = url => !/^\/(app|demo|health)/.test(url.pathname);
const ID = /[0-9a-f-]{36}/g;

/**
 * Each kind of write is first dropped, then gets through and loses its reply, and only then works.
 * One read in three is dropped. A call's fate hangs on the seed and on how many of its kind came
 * before, and not on the order in which calls race.
 */
export async function dropCalls(page, { seed, spared = [] }) {
  const counts = new Map();
  await page.route(isApiCall, async route => {
    const request = route.request();
    const path = new URL(request.url()).pathname.replace(ID, ':id');
    const kind = `${request.method()} ${path}`;
    const count = counts.get(kind) ?? 0;
    counts.set(kind, count + 1);
    const [roll] = createHash('sha256')
      .update(`${seed} ${kind} ${count}`)
      .digest();
    const fate =
      request.method() === 'GET'
        ? ['dropped', 'answered', 'answered'][roll % 3]
        : ['dropped', 'replyLost', 'answered'][count % 3];
    if (fate === 'answered' || spared.includes(path)) return route.fallback();
    if (fate === 'replyLost') await route.fetch();
    await route.abort('connectionreset');
  });
}

/** Calls under this path hang until the function that it gives is called. */
export async function holdCalls(page, path) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(
    url => url.pathname.startsWith(path),
    route => released.then(() => route.fallback()),
  );
  return release;
}

/** As a person would: waits for `outcome`, and presses `again` only while the screen says that the signal failed. */
export function insist(app, outcome, again = 'Reintentar') {
  return expect(async () => {
    if (!(await outcome.first().isVisible())) {
      const button = app.button(again).last();
      if (
        (await app.text(/Sin conexión/).count()) > 0 &&
        (await button.isEnabled({ timeout: 100 }))
      )
        await button.click({ timeout: 1000 });
    }
    await expect(outcome.first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 45_000 });
}
