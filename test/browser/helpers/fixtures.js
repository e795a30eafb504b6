import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestApi } from '../../helpers/api.js';
import { openPhone } from './phone.js';
import { serveSite } from './site.js';

export { expect };

export const test = base.extend({
  /** Passed to startTestApi. */
  apiOptions: [{}, { option: true }],

  site: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const site = await serveSite();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  async api({ apiOptions }, provide) {
    const api = await startTestApi(apiOptions);
    await provide(api);
    await api.close();
  },

  /** Opens a signed-out phone. Any console error on it fails the test. */
  async phone({ browser, site, api }, provide, testInfo) {
    const phones = [];
    await provide(async (options) => {
      const phone = await openPhone({ browser, site, apiUrl: api.url }, options);
      phones.push(phone);
      return phone;
    });
    for (const [index, { page, close }] of phones.entries()) {
      if (testInfo.error)
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await close();
    }
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },

  /** Opens a signed-in phone, switched to `businessId` if given. It also carries its API `client`. */
  async person({ api, phone }, provide) {
    await provide(async ({ client, email, name, businessId = null, storage, ...options } = {}) => {
      const own = client ?? (await api.signIn(email));
      const user = await own.patch('/me', {
        name: name ?? ((await own.get('/me')).name || 'Ada Obi'),
      });
      const session = { token: own.token, user, businessId };
      return {
        client: own,
        user,
        ...(await phone({ storage: { session, ...storage }, ...options })),
      };
    });
  },
});

/** Fails on anything that axe rates serious or worse, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}\n${nodes[0].failureSummary}`);
    expect(serious).toEqual([]);
  }
}
