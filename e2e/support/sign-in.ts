import type {Page} from 'playwright-core';
import {
  enterBindingCode,
  enterPassword,
  homeOf,
  press,
} from './account-screens';

/** Takes an account that is bound elsewhere to this page, through the screens. */
export async function takeOverAccount(
  page: Page,
  credentials: {cpf: string; password: string},
  lastCode: () => string,
): Promise<void> {
  await page.goto('/');
  await press(page, 'Entrar');
  await enterPassword(page, credentials);
  await enterBindingCode(page, lastCode);
  await press(page, 'Usar este aparelho');
  await homeOf(page).waitFor();
}
