import { useSafeAreaInsets } from '@iternio/react-native-auto-play';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { CarMapOverlay } from '../../../car/CarMapOverlay';
import { COLORS } from '../../../theme/colors';
import type { ColorScheme } from '../../../types/common';
import type { CarFrame } from '../../carDisplay';
import { YandexMapView } from '../map/YandexMapView';

export interface CarMapState {
  frame: CarFrame;
  /** `null` until the car first changes between day and night. */
  colorScheme: ColorScheme | null;
}

interface CarMapRootProps {
  store: StoreApi<CarMapState>;
  initialColorScheme: ColorScheme;
}

/** The React root on the car's screen. It is separate from the phone's and has none of its providers. */
export function CarMapRoot({ store, initialColorScheme }: CarMapRootProps): ReactElement {
  const { map, speed, banner } = useStore(store, (state) => state.frame);
  const colorScheme = useStore(store, (state) => state.colorScheme ?? initialColorScheme);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { top, right, bottom, left };

  return (
    <View style={[styles.root, { backgroundColor: COLORS[colorScheme].background }]}>
      <YandexMapView {...map} colorScheme={colorScheme} insets={insets} />
      {Platform.OS === 'android' && (
        <CarMapOverlay speed={speed} banner={banner} colorScheme={colorScheme} insets={insets} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
