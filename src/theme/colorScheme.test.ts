import { isAfterSunset, resolveColorScheme } from './colorScheme';

const BERLIN = { lat: 52.52, lon: 13.4 };

test('18:00 UTC in Berlin is after sunset in January', () => {
  expect(isAfterSunset(BERLIN, Date.UTC(2027, 0, 15, 18))).toBe(true);
});

test('18:00 UTC in Berlin is before sunset in June', () => {
  expect(isAfterSunset(BERLIN, Date.UTC(2027, 5, 15, 18))).toBe(false);
});

test('auto mode is dark at night on a light system', () => {
  expect(resolveColorScheme('auto', false, true)).toBe('dark');
});

test('light mode stays light at night', () => {
  expect(resolveColorScheme('light', true, true)).toBe('light');
});
