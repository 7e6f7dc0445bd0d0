import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Every test fails on an uncaught error, and on any request beyond the preview's own files. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('websocket', (socket) => errors.push(`WebSocket to ${socket.url()}`));
    page.on('response', (response) => {
      if (response.status() >= 400) errors.push(`${response.status()} from ${response.url()}`);
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new AppDriver(page, testInfo));

    expect(errors).toEqual([]);
  },
});

export { expect };
