import { expect } from '@playwright/test';

import type { DevServerClient, Report } from '../../dev/simulator/DevServerClient';
import type { EventType } from '../../src/types/api';
import type { Driver } from './Driver';

export function getMarker({ page, texts }: Driver, type: EventType) {
  return page.locator('.map-marker').and(page.getByLabel(texts.common.alertTypes[type]));
}

export function getButton({ page }: Driver, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab({ page, texts }: Driver, name: 'drive' | 'events' | 'profile') {
  await page.getByRole('tab', { name: texts.common.tabs[name] }).click();
}

/** Confirms the open `ConfirmDialog`, whose button may have the name of the one that opened it. */
export async function confirmDialog({ page }: Driver, title: string, confirmLabel: string) {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: confirmLabel })
    .click();
}

/** Reports an event at the car through the Add event sheet. */
export async function reportFromSheet(driver: Driver, type: EventType) {
  const { page, texts } = driver;
  await getButton(driver, texts.drive.addEvent).click();
  await page.getByRole('radio', { name: texts.common.alertTypes[type] }).click();
  await getButton(driver, texts.events.report.submit).click();
  await expect(page.getByText(texts.events.report.title)).toBeHidden();
}

/** Another driver reports an event, and `driver` receives it. */
export async function addEvent(server: DevServerClient, driver: Driver, report: Report) {
  const event = await server.reportEvent(`author-${driver.email}`, report);
  await driver.page.waitForFunction(
    (eventId) =>
      window.roadcue.services.stores.events.getState().events.some(({ id }) => id === eventId),
    event.id,
  );
  return event;
}

/** Like `addEvent`, on the road ahead of the car. */
export async function addEventAhead(
  server: DevServerClient,
  driver: Driver,
  { distanceM = 100, ...report }: Pick<Report, 'type' | 'comment'> & { distanceM?: number },
) {
  return addEvent(server, driver, { ...(await driver.getPoseAhead(distanceM)), ...report });
}
