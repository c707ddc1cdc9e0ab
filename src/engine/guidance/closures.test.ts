import { createEvent, createRoute, getPosition, type Offset } from '../../../test/driving/fixtures';
import { createPolyline } from '../geometry/polyline';
import { isClosureAhead } from './closures';

const { polyline } = createRoute([
  [0, 0],
  [0, 3000],
]);

test.each<[string, boolean, Offset, object]>([
  ['a confirmed closure', true, [0, 2000], {}],
  ['a closure of our direction', true, [0, 2000], { traffic_heading_deg: 10 }],
  ['a closure of the opposite direction', false, [0, 2000], { traffic_heading_deg: 180 }],
  ['a closure with as many refutes as confirms', false, [0, 2000], { refutes: 1 }],
  ['a closure behind the car', false, [0, 900], {}],
  ['a closure of a parallel road', false, [60, 2000], {}],
  ['an accident', false, [0, 2000], { type: 'accident' }],
])('%s blocks the route: %s', (_, expected, offset, changes) => {
  const event = createEvent(getPosition(offset), { type: 'closure', confirms: 1, ...changes });

  expect(isClosureAhead(createPolyline(polyline), 1000, event)).toBe(expected);
});
