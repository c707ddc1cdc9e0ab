import { computeRetryDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 1000],
  [1, 2000],
])('a random value of %i gives a first delay of %i ms', (randomValue, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(computeRetryDelayMs(0)).toBe(expectedDelayMs);
});

test('the delay never exceeds a minute', () => {
  expect(computeRetryDelayMs(5000)).toBeLessThanOrEqual(60_000);
});
