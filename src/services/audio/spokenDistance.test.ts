import { TRANSLATIONS } from '../../i18n';
import { formatSpokenDistance } from './spokenDistance';

test.each([
  [10, '50 meters', '50 метров'],
  [260, '250 meters', '250 метров'],
  [720, '700 meters', '700 метров'],
  [970, '1 kilometer', '1 километр'],
  [1200, '1.2 kilometers', '1,2 километра'],
  [2000, '2 kilometers', '2 километра'],
  [5000, '5 kilometers', '5 километров'],
])('%i m is spoken as "%s" and "%s"', (distanceM, english, russian) => {
  expect(formatSpokenDistance(distanceM, TRANSLATIONS.en)).toBe(english);
  expect(formatSpokenDistance(distanceM, TRANSLATIONS.ru)).toBe(russian);
});
