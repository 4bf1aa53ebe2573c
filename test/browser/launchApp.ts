import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join, resolve } from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import sirv from 'sirv';

const BUILD_DIRECTORY = resolve(__dirname, '../../build/browser');

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  permissions: ['clipboard-read', 'clipboard-write'],
};

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('No chromium executable on PATH, and CHROMIUM_PATH is unset');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}

/** Collects console errors, uncaught exceptions and requests for anything outside `origin`. */
function collectProblems(page: Page, origin: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(`Uncaught exception: ${error.stack}`));
  page.on('console', message => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.context().on('request', request => {
    if (new URL(request.url()).origin !== origin)
      problems.push(`External request: ${request.url()}`);
  });
  return problems;
}

/** Serves the output of `vite build` on a free loopback port and starts Chromium. */
export async function launchApp() {
  const server = createServer(sirv(BUILD_DIRECTORY));
  await new Promise<void>(onListening => server.listen(0, '127.0.0.1', onListening));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  return {
    browser,
    /** Opens the app with empty storage, on a 390 × 844 touch screen unless `options` differ. */
    async openPage(options: BrowserContextOptions = {}) {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
      const page = await context.newPage();
      const problems = collectProblems(page, origin);
      await page.goto(origin);
      await page.getByRole('heading', { name: 'Library', exact: true }).waitFor();
      return { page, problems };
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
