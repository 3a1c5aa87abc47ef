import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {packagePath} from '@guiche/kit/paths';
import axe from 'axe-core';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type LaunchOptions,
  type Page,
} from 'playwright-core';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};

export const PHONE_SETTINGS: BrowserContextOptions = {
  viewport: PHONE,
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export function launchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('sh', ['-c', 'command -v chromium']).toString().trim(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch(launchOptions());
}

/** A new install: its own storage, in Portuguese, at a phone's size. */
export async function newPhone(
  browser: Browser,
  origin: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: origin,
    ...PHONE_SETTINGS,
    ...options,
  });
  context.setDefaultTimeout(30_000);
  return context.newPage();
}

export function clipboardOf(page: Page): Promise<string> {
  return page.evaluate('navigator.clipboard.readText()');
}

/** Saves the screen as .cache/screens/<name>.png, for a person to look at. */
export function screenshot(page: Page, name: string): Promise<Buffer> {
  const path = join(packagePath('.cache/screens'), `${name}.png`);
  return page.screenshot({path, animations: 'disabled'});
}

/** What axe finds on the page, one line for each element at fault. */
export async function accessibilityFaults(
  page: Page,
  rules?: string[],
): Promise<string[]> {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const chosen = JSON.stringify({resultTypes: ['violations'], runOnly: rules});
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${chosen}).then(results => results.violations)`,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}
