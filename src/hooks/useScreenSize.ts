import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

export interface ScreenSize {
  width: number;
  height: number;
  isLandscape: boolean;
  isNarrow: boolean;
  isShort: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height } = useSafeAreaFrame();
  return {
    width,
    height,
    isLandscape: width > height,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
