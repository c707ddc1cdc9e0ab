import { TRANSLATIONS } from '.';
import { formatAge, formatDistance, formatDuration } from './formatters';
import { pluralizeRussian } from './plurals';

const { en, ru } = TRANSLATIONS;

test.each([
  [424, '420 m'],
  [996, '1 km'],
  [1440, '1.4 km'],
  [11_400, '11 km'],
])('formatDistance rounds %d m to %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, en)).toBe(expected);
});

test('formatDistance uses a decimal comma in Russian', () => {
  expect(formatDistance(1440, ru)).toBe('1,4 км');
});

test.each([
  [5, '1 min'],
  [3599, '1 h'],
  [4500, '1 h 15 min'],
])('formatDuration formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS, en)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [12, '12 min ago'],
  [200, '3 h ago'],
  [3000, '2 d ago'],
])('formatAge formats %d minutes as %s', (minutes, expected) => {
  expect(formatAge(minutes * 60_000, en)).toBe(expected);
});

test.each([
  [21, '21 камера'],
  [3, '3 камеры'],
  [11, '11 камер'],
  [1.5, '1,5 камеры'],
])('pluralizeRussian selects the form for %d', (count, expected) => {
  expect(pluralizeRussian(count, 'камера', 'камеры', 'камер')).toBe(expected);
});
