import { createTcpProxy } from '../../helpers/tcpProxy.js';

/**
 * The app in a browser context of its own, at phone size. `storage` fills AsyncStorage,
 * `services` go to the app, and the rest are Playwright's context options.
 */
export async function openPhone(
  { browser, site, apiUrl },
  { storage = {}, services, ...options } = {},
) {
  const proxy = await createTcpProxy(Number(new URL(apiUrl).port));
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  const context = await browser.newContext({
    baseURL: site.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    storageState: { origins: [{ origin: site.url, localStorage }] },
    ...options,
  });
  await context.addInitScript((settings) => (globalThis.askaroundSettings = settings), {
    apiUrl: `http://127.0.0.1:${proxy.port}`,
    ...services,
  });
  const page = await context.newPage();

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    // Chromium itself logs each refusal and each call made offline.
    const isNetwork = /^Failed to load resource|^WebSocket /.test(message.text());
    if (message.type() === 'error' && !isNetwork) errors.push(message.text());
  });

  return {
    page,
    context,
    errors,
    /** The phone's own line to the API: `cut()` it for a weak signal that the device can't see. */
    proxy,
    /** As on a phone, the app's own files still load. */
    async goOffline() {
      await context.route(`${site.url}/**`, (route) =>
        route.fulfill({ path: site.fileFor(new URL(route.request().url()).pathname) }),
      );
      proxy.cut();
      await context.setOffline(true);
    },
    async goOnline() {
      proxy.restoreConnection();
      await context.unrouteAll();
      await context.setOffline(false);
    },
    async close() {
      await context.close();
      proxy.close();
    },
  };
}
