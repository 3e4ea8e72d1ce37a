export const isQuotesCall = url => url.pathname.startsWith('/quotes');

/** Sends get to the server and their answers are lost. Gives the idempotency keys that were sent. */
export async function loseReplies(page, { lookupsWork }) {
  const keys = [];
  await page.route(isQuotesCall, async route => {
    if (route.request().method() === 'GET')
      return lookupsWork ? route.continue() : route.abort();
    keys.push(route.request().headers()['idempotency-key']);
    await route.fetch();
    await route.abort();
  });
  return keys;
}
