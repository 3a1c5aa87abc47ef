import type {Locator, Page} from 'playwright-core';

// Screens under the open one stay in the page, hidden.

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function heading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', {name, exact: true});
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return button(page, name).click();
}

export function sees(page: Page, text: string | RegExp): Promise<void> {
  const shown = page.getByText(text, {exact: true}).filter({visible: true});
  return shown.first().waitFor();
}

export async function fill(
  page: Page,
  texts: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    await field(page, label).fill(text);
  }
}

export const CODE_LABEL = 'Código de 6 dígitos';

export function homeOf(page: Page): Locator {
  return heading(page, /^Olá, /);
}

export async function enterPassword(
  page: Page,
  {cpf, password}: {cpf: string; password: string},
): Promise<void> {
  await fill(page, {CPF: cpf, Senha: password});
  await press(page, 'Entrar');
}

/** Waits for the binding screen to say that it mailed a code, and enters it. */
export async function enterBindingCode(
  page: Page,
  lastCode: () => string,
): Promise<void> {
  await page.getByText(/^Enviamos um código/).waitFor();
  await fill(page, {[CODE_LABEL]: lastCode()});
  await press(page, 'Vincular aparelho');
}
