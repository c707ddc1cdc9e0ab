import { expect } from '@playwright/test';

import type { Driver } from './Driver';

export async function openSearch({ page, texts }: Driver) {
  await page.getByRole('button', { name: texts.route.search.prompt }).click();
  await expect(page.getByPlaceholder(texts.route.search.prompt)).toBeVisible();
}

/** Searches for `query` from Drive and picks the first result that contains `resultText`. */
export async function selectDestination(driver: Driver, query: string, resultText = query) {
  const { page, texts } = driver;
  await openSearch(driver);
  await page.getByPlaceholder(texts.route.search.prompt).fill(query);
  await page.getByRole('button', { name: resultText }).first().click();
}

export async function startGuidance({ page, texts }: Driver) {
  await page.getByRole('button', { name: texts.route.preview.go, exact: true }).click();
  await expect(page.getByTestId('turn-banner')).toBeVisible();
}
