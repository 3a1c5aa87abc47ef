import type {Locator, Page} from 'playwright-core';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

/** What a screen reader says for each match, from top to bottom. */
export async function labelsOf(matches: Locator): Promise<string[]> {
  const labels = await matches.evaluateAll(all =>
    all.map(one => one.getAttribute('aria-label') ?? ''),
  );
  return labels.map(label => label.replace(/\s/g, ' '));
}

export async function pick(
  page: Page,
  filter: string,
  choice: string,
): Promise<void> {
  await page.getByRole('button', {name: `${filter}:`}).click();
  await page.getByRole('radio', {name: choice}).click();
}

export function debtBox(page: Page, name = ''): Locator {
  return page.getByRole('checkbox', {name: `Selecionar ${name}`});
}
