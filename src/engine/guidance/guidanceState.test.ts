import { createRoute, getPosition, type Offset } from '../../../test/driving/fixtures';
import { createPolyline, getPointAt } from '../geometry/polyline';
import { createGuidanceRoute, describeProgress } from './guidanceRoute';
import { createGuidanceState, updateGuidance } from './guidanceState';
import { hasDeviated, type MotionSample } from './routeTracking';

const CORNER: Offset[] = [
  [0, 0],
  [0, 3000],
  [1000, 3000],
];

/** Returns one sample a second along a path. */
function createSamples(path: Offset[], speedKmh: number): MotionSample[] {
  const polyline = createPolyline(createRoute(path).polyline);
  const stepM = speedKmh / 3.6;
  return Array.from({ length: Math.floor(polyline.lengthM / stepM) }, (_, index) => {
    const { lat, lon, headingDeg } = getPointAt(polyline, index * stepM)!;
    return { position: { lat, lon }, courseDeg: headingDeg, speedKmh };
  });
}

function runGuidance(corners: Offset[], samples: MotionSample[]) {
  const route = createRoute(corners);
  const guidanceRoute = createGuidanceRoute(route, createPolyline(route.polyline));
  let state = createGuidanceState(guidanceRoute, { position: route.origin, offsetM: 0 });
  return samples.map((sample) => {
    const update = updateGuidance(state, sample);
    state = update.state;
    return { ...update, ...describeProgress(guidanceRoute, state.tracking.offsetM) };
  });
}

function getPromptDistancesM(updates: ReturnType<typeof runGuidance>, stepIndex: number) {
  return updates
    .filter(({ effect }) => effect?.type === 'prompt' && effect.prompt.stepIndex === stepIndex)
    .map(({ distanceToNextStepM }) => distanceToNextStepM);
}

describe('prompts', () => {
  test.each([
    [18, [200, 40]],
    [54, [330, 90]],
    [108, [1800, 660, 180]],
  ])('at %i km/h they come within one fix of %j m', (speedKmh, expectedDistancesM) => {
    const updates = runGuidance(CORNER, createSamples(CORNER, speedKmh));

    const delaysS = getPromptDistancesM(updates, 1).map(
      (distanceM, index) => (expectedDistancesM[index] - distanceM) / (speedKmh / 3.6),
    );
    expect(delaysS.map((delayS) => Math.abs(delayS - 0.5) < 0.6)).toEqual(
      expectedDistancesM.map(() => true),
    );
  });

  test('a turn that follows closely gets only its final prompt', () => {
    const path: Offset[] = [...CORNER.slice(0, 2), [120, 3000], [120, 4000]];

    const updates = runGuidance(path, createSamples(path, 54));

    expect(getPromptDistancesM(updates, 2)).toHaveLength(1);
  });

  test('slowing down and speeding up repeats none', () => {
    const samples = createSamples(CORNER, 54).map((sample, index) => ({
      ...sample,
      speedKmh: index % 2 ? 30 : 60,
    }));

    expect(getPromptDistancesM(runGuidance(CORNER, samples), 1)).toHaveLength(2);
  });
});

describe('progress', () => {
  test('remaining distance and duration count from the car', () => {
    const [update] = runGuidance(CORNER, [
      { position: getPosition([0, 1000]), courseDeg: 0, speedKmh: 50 },
    ]);

    expect(update).toMatchObject({
      nextStep: { instruction: 'Turn 1.' },
      distanceToNextStepM: expect.closeTo(2000, -1),
      remainingDistanceM: expect.closeTo(3000, -1),
      remainingDurationS: expect.closeTo(300, 0),
      followingStep: null,
    });
  });

  test('a turn that follows closely is given with the next one', () => {
    const path: Offset[] = [...CORNER.slice(0, 2), [120, 3000], [120, 4000]];

    const [update] = runGuidance(path, createSamples(path, 54));

    expect(update.followingStep).toMatchObject({ instruction: 'Turn 2.' });
  });

  test('passed cameras leave the remaining count', () => {
    const route = createRoute(CORNER, { camera_distances_m: [500, 1500, 3500] });
    const guidanceRoute = createGuidanceRoute(route, createPolyline(route.polyline));

    expect(describeProgress(guidanceRoute, 1000).remainingCameraCount).toBe(2);
  });

  // prettier-ignore
  test.each<[string, Offset[]]>([
    ['crosses itself', [[0, 0], [0, 600], [300, 600], [300, 300], [-500, 300]]],
    ['doubles back', [[0, 0], [0, 800], [-8, 800], [-8, -300]]],
    ['repeats a road', [[0, 0], [0, 600], [200, 600], [200, 200], [0, 200], [0, 1000]]],
    ['ends at its start', [[0, 0], [0, 600], [300, 600], [300, 0], [5, 0]]],
  ])('G7: it never jumps on a route that %s', (_, path) => {
    const samples = createSamples(path, 36).map((sample) => ({
      ...sample,
      position: { ...sample.position, lon: sample.position.lon - 0.0001 },
    }));

    const errorsM = runGuidance(path, samples)
      .filter(({ state }) => !state.hasArrived)
      .map(({ state }, index) => Math.abs(state.tracking.offsetM - index * 10));

    expect(errorsM.length).toBeGreaterThan(samples.length - 5);
    expect(Math.max(...errorsM)).toBeLessThan(20);
  });
});

describe('deviation', () => {
  function createParallelSamples(eastM: number, count: number, speedKmh: number) {
    return Array.from({ length: count }, (_, index) => ({
      position: getPosition([eastM, (index * speedKmh) / 3.6]),
      courseDeg: 0,
      speedKmh,
    }));
  }

  test.each([
    ['three moving fixes 60 m off the route', true, createParallelSamples(60, 3, 50)],
    ['two such fixes', false, createParallelSamples(60, 2, 50)],
    ['a drive 40 m off the route', false, createParallelSamples(40, 30, 50)],
    ['parking 60 m off the route', false, createParallelSamples(60, 30, 0)],
    ['a U-turn', true, createSamples([CORNER[0], [0, 500], [0, 400]], 50)],
  ])('after %s it is %s', (_, expected, samples) => {
    const { state } = runGuidance(CORNER, samples).at(-1)!;

    expect(hasDeviated(state.tracking)).toBe(expected);
  });

  test('a car that rejoins after a shortcut is found again', () => {
    const shortcut: Offset[] = [CORNER[0], [0, 2000], [500, 3000], [700, 3000]];

    const { state } = runGuidance(CORNER, createSamples(shortcut, 50)).at(-1)!;

    expect(state.tracking).toMatchObject({ missCount: 0, offsetM: expect.closeTo(3690, -2) });
  });
});

describe('arrival', () => {
  test('it is reported once, within 30 m of the end', () => {
    const updates = runGuidance(CORNER, createSamples(CORNER, 18));

    const arrivals = updates.filter(({ effect }) => effect?.type === 'arrival');
    expect(arrivals).toMatchObject([{ remainingDistanceM: expect.closeTo(28, -1) }]);
  });

  test('reaching the destination from a side street counts', () => {
    const path: Offset[] = [CORNER[0], [0, 2000], [1200, 2000], [1200, 3000], [1010, 3000]];

    const { state } = runGuidance(CORNER, createSamples(path, 36)).at(-1)!;

    expect(state.hasArrived).toBe(true);
  });
});
