import type { Locator } from '@playwright/test';

import type { DevServerClient } from '../../dev/simulator/DevServerClient';
import { SAMPLE_REPORTS } from '../../dev/simulator/sampleEvents';
import { movePosition } from '../../src/engine/geometry/spherical';
import { ALL_PERMISSIONS } from '../support/Driver';
import { addEvent, addEventAhead, getButton, getMarker } from '../support/events';
import { expect, test } from '../support/fixtures';
import { captureScreen, waitUntilDrawn } from '../support/screenshots';

const LONG_COMMENT =
  'Две полосы из трёх перекрыты сразу за мостом, объезд по дублёру. Two of three lanes are closed just after the bridge, use the side road 🚧';

async function addReactions(server: DevServerClient, eventId: string) {
  for (const [index, emoji] of (['👍', '👍', '🙏', '🚓'] as const).entries()) {
    await server.api.PUT('/events/{event_id}/reaction', {
      headers: await server.signIn(`passerby-${index}@example.com`),
      params: { path: { event_id: eventId } },
      body: { request_id: crypto.randomUUID(), emoji },
    });
  }
}

async function clickUnlessVisible(button: Locator, result: Locator) {
  await waitUntilDrawn(button.page());
  if (!(await result.isVisible())) await button.click();
}

test('events-list', async ({ openDriver, server }) => {
  const driver = await openDriver({ path: '/events' });
  const { page, texts } = driver;
  await expect(page.getByText(texts.events.list.emptyTitle)).toBeVisible();
  await captureScreen(driver, 'events-empty');

  const pose = await driver.getPose();
  for (const [index, report] of SAMPLE_REPORTS.entries()) {
    await addEvent(server, driver, { ...report, ...movePosition(pose, 0, 850 * 2 ** index) });
  }
  await addEventAhead(server, driver, { type: 'closure', distanceM: 350 });
  await captureScreen(driver, 'events');

  await page.getByRole('radio', { name: texts.common.alertTypes.fixed_camera }).click();
  await captureScreen(driver, 'events-filter-empty');

  await getButton(driver, texts.events.list.showAll).click();
  await driver.signIn();
  await driver.setSimulatorState({ isOffline: true });
  await page.evaluate(() => window.roadcue.services.events.reportEvent({ type: 'mobile_radar' }));
  await captureScreen(driver, 'events-offline', {
    restoreState: () => driver.setStoreState('toasts', { toasts: [] }),
  });
});

test('events-unavailable', async ({ openDriver }) => {
  const driver = await openDriver({ path: '/events', simulator: { isOffline: true } });
  await captureScreen(driver, 'events-offline-empty');

  await driver.setSimulatorState({ isOffline: false });
  await expect(driver.page.getByText(driver.texts.events.list.emptyTitle)).toBeVisible();
  await captureScreen(driver, 'events-loading', {
    restoreState: () => driver.setStoreState('events', { status: 'loading' }),
  });

  const permissions = { ...ALL_PERMISSIONS, foregroundLocation: 'denied' } as const;
  await driver.setSimulatorState({ permissions });
  await driver.openApp('/events');
  await captureScreen(driver, 'events-location-denied');
});

test('event-detail', async ({ openDriver, server }) => {
  const driver = await openDriver({ path: '/events' });
  const { page, texts } = driver;
  const comment = 'Two cars just after the bridge, right lane';
  const event = await addEventAhead(server, driver, {
    type: 'police_check',
    comment,
    distanceM: 850,
  });
  await addReactions(server, event.id);
  await page.getByTestId('event-row').click();
  await captureScreen(driver, 'event-detail-guest');

  await driver.signIn();
  await page.getByRole('checkbox', { name: texts.events.detail.reactions['🙏'] }).click();
  await page.getByRole('button', { name: texts.events.detail.stillThere }).click();
  await captureScreen(driver, 'event-detail', { hasLandscape: true });

  // A resize may remount the sheet's content, which closes its menu and dialog.
  const hideButton = getButton(driver, texts.events.detail.hideDriver);
  const openMenu = () =>
    clickUnlessVisible(getButton(driver, texts.events.detail.moreActions), hideButton);
  await captureScreen(driver, 'event-detail-menu', { restoreState: openMenu });
  await captureScreen(driver, 'event-detail-hide-driver', {
    restoreState: async () => {
      await openMenu();
      await clickUnlessVisible(hideButton, page.getByText(texts.events.detail.hideDriverBody));
    },
  });
});

test('event-detail-states', async ({ openDriver, server }) => {
  const driver = await openDriver();
  const { page, texts } = driver;
  await driver.signIn();
  await server.reportEvent(driver.email, { type: 'hazard', ...(await driver.getPoseAhead(100)) });
  await getMarker(driver, 'hazard').click();
  await captureScreen(driver, 'event-detail-own');

  await driver.openApp('/events');
  const position = movePosition(await driver.getPose(), 0, 3500);
  await addEvent(server, driver, { ...position, type: 'road_works', comment: LONG_COMMENT });
  await driver.setSimulatorState({ isOffline: true });
  await page.getByTestId('event-row').last().click();
  await captureScreen(driver, 'event-detail-far-offline');

  await driver.openApp(`/event/${crypto.randomUUID()}`);
  await expect(page.getByText(texts.events.detail.failedTitle)).toBeVisible();
  await captureScreen(driver, 'event-detail-failed');

  await driver.setSimulatorState({ isOffline: false });
  await getButton(driver, texts.common.retry).last().click();
  await expect(page.getByText(texts.events.detail.goneTitle)).toBeVisible();
  await captureScreen(driver, 'event-detail-gone');
});

test('report', async ({ openDriver }) => {
  const driver = await openDriver({ simulator: { speedKmh: 40 } });
  const { page, texts } = driver;
  await driver.signIn();
  await driver.driveFor(4);
  await getButton(driver, texts.drive.addEvent).click();
  await page.getByRole('radio', { name: texts.common.alertTypes.police_check }).click();
  await captureScreen(driver, 'report', { hasLandscape: true });

  await page.getByLabel(texts.events.report.commentLabel).fill(`${LONG_COMMENT} ${LONG_COMMENT}`);
  await captureScreen(driver, 'report-comment-too-long');

  await getButton(driver, texts.common.close).last().click();
  await captureScreen(driver, 'report-discard');
});

test('still-there', async ({ openDriver, server }) => {
  const driver = await openDriver({ simulator: { speedKmh: 40 } });
  await driver.signIn();
  const { id: eventId } = await addEventAhead(server, driver, { type: 'mobile_radar' });
  await driver.driveUntilVisible(driver.page.getByText(driver.texts.events.stillThereQuestion));
  await captureScreen(driver, 'still-there', {
    hasLandscape: true,
    restoreState: () =>
      driver.page.evaluate((eventId) => {
        const { platform, stores } = window.roadcue.services;
        const passedAtMs = platform.device.getTimeMs() - 1000 * Math.random();
        stores.drive.setState({ passedEvent: { eventId, passedAtMs } });
      }, eventId),
  });
});
