import { test as base, expect } from '@playwright/test';

/** Messages that libraries print in a browser whatever the app does. */
const LIBRARY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /^No available adapters\.$/,
  /Failed to create default WebGPU device/,
  /^(INFO|WARNING): (\[\w+\.cc:\d+\]|Created TensorFlow Lite)/,
];

/** Every browser test also fails on a console warning, an uncaught error or a request beyond localhost. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const consoleProblems: string[] = [];
    const externalRequests: string[] = [];

    page.on('pageerror', (error) => consoleProblems.push(error.stack || String(error)));
    page.on('console', (message) => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      const isFromLibrary = LIBRARY_MESSAGES.some((pattern) => pattern.test(message.text()));
      if (isProblem && !isFromLibrary) consoleProblems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') externalRequests.push(request.url());
    });
    // Saving a source file during a run would otherwise reload the page.
    await page.routeWebSocket(/localhost.*\/(hot|message)/, () => undefined);

    await runTest(page);

    expect(consoleProblems, 'console warnings and errors').toEqual([]);
    expect(externalRequests, 'requests beyond localhost').toEqual([]);
  },
});
