import { test as baseTest, expect } from '@playwright/test';

/** Fails on a console error, an uncaught exception or a request to another host. */
export const test = baseTest.extend({
  async context({ context, baseURL }, provideContext) {
    const violations: string[] = [];
    context.on('console', message => {
      if (message.type() === 'error') {
        violations.push(`Console error: ${message.text()}`);
      }
    });
    context.on('weberror', webError => {
      violations.push(`Uncaught exception: ${webError.error().message}`);
    });
    const previewHost = new URL(baseURL ?? '').host;
    await context.route(
      url => url.host !== previewHost,
      async route => {
        violations.push(`External request: ${route.request().url()}`);
        await route.abort();
      },
    );

    await provideContext(context);

    expect(violations).toEqual([]);
  },
});

export { expect };
