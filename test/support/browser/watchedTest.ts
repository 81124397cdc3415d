import { expect, test as plainTest } from '@playwright/test';

const PLAYWRIGHTS_OWN = 'Service Worker registration blocked by Playwright';

/**
 * Fails a test whose pages log an error or a warning, throw, or call another origin. A test that
 * provokes one on purpose takes `complaints`, checks the list and empties it.
 */
export const test = plainTest.extend({
  complaints: [
    async ({ context, baseURL }, provide) => {
      const complaints = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && message.text() !== PLAYWRIGHTS_OWN) {
          complaints.push(`${message.type()}: ${message.text()} (${message.location().url})`);
        }
      });
      context.on('weberror', (thrown) => complaints.push(`uncaught: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const { origin, protocol, href } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') complaints.push(`request: ${href}`);
      });
      await provide(complaints);
      expect(complaints, 'errors, warnings and requests to other origins').toEqual([]);
    },
    { auto: true },
  ],
});
