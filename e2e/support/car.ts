import type { Driver, DriverOptions } from './Driver';

/** A window of this size shows only the car's screen. */
export const CAR_OPTIONS: DriverOptions = {
  viewport: { width: 800, height: 480 },
  simulator: { isCarConnected: true },
};

export function getCarDisplay({ page }: Driver) {
  return page.getByRole('region', { name: 'Car display' });
}

export function pressCarButton(driver: Driver, name: string) {
  return getCarDisplay(driver).getByRole('button', { name }).click();
}

export function saveHome({ page }: Driver, query: string) {
  return page.evaluate(async (query) => {
    const { navigation, destinations } = window.roadcue.services;
    const [place] = await navigation.searchPlaces(query);
    destinations.savePlace('home', place!);
  }, query);
}
