import { renderDrive } from '../../../test/renderDrive';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

jest.mock('../ui/Text', () => {
  const actual = jest.requireActual('../ui/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});
jest.mock('../ui/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../ui/Touchable').Touchable),
}));

test('a fix that changes only the position re-renders no text and no control', async () => {
  const { driveNorthTo } = await renderDrive();
  await driveNorthTo(40);
  expect(Touchable).toHaveBeenCalled();
  jest.clearAllMocks();

  await driveNorthTo(60);

  expect(Text).not.toHaveBeenCalled();
  expect(Touchable).not.toHaveBeenCalled();
});
