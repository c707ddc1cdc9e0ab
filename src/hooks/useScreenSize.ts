import { useSafeAreaFrame } from 'react-native-safe-area-context';

export interface ScreenSize {
  width: number;
  height: number;
  isLandscape: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height } = useSafeAreaFrame();
  return { width, height, isLandscape: width > height };
}
