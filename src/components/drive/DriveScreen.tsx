import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { SPACING } from '../../theme';
import { TripBar } from '../route/TripBar';
import { DriveCards } from './DriveCards';
import { DriveControls } from './DriveControls';
import { DriveMap } from './DriveMap';
import { SearchBar } from './SearchBar';
import { Speedometer, SPEEDOMETER_HEIGHT } from './Speedometer';

const MARGIN = SPACING.sm + SPACING.xs;
const MAX_COLUMN_WIDTH = 360;

/** The map with its overlay. Only the children read values that change with each fix. */
export function DriveScreen(): ReactElement {
  const safeArea = useSafeAreaInsets();
  const { width, isLandscape } = useScreenSize();
  const destination = useAppStore('navigation', ({ guidance }) => guidance?.destination);
  const [barHeight, setBarHeight] = useState(0);
  // A pan pauses following for the current trip only, so Go and End both recenter the map.
  const [pan, setPan] = useState<{ destination: typeof destination } | null>(null);
  const isFollowing = pan === null || pan.destination !== destination;

  const top = Math.max(safeArea.top + SPACING.xs, MARGIN);
  const left = safeArea.left + MARGIN;
  const right = safeArea.right + MARGIN;
  // Without guidance the tab bar covers the bottom safe area.
  const bottom = destination ? Math.max(safeArea.bottom, MARGIN) : MARGIN;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, width / 2);

  const mapInsets = useMemo(
    () =>
      isLandscape
        ? { top, right, bottom, left: left + columnWidth + MARGIN }
        : { top, right, left, bottom: bottom + barHeight + MARGIN + SPEEDOMETER_HEIGHT },
    [isLandscape, top, right, bottom, left, columnWidth, barHeight],
  );

  const controls = <DriveControls isFollowing={isFollowing} onRecenter={() => setPan(null)} />;
  const bar = (
    <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
      {destination ? <TripBar /> : <SearchBar />}
    </View>
  );
  return (
    <View style={styles.screen}>
      <DriveMap
        insets={mapInsets}
        isFollowing={isFollowing}
        onStopFollowing={() => setPan({ destination })}
      />
      <View style={[styles.overlay, { top, right, bottom, left }]}>
        <View style={[styles.column, isLandscape ? { width: columnWidth } : styles.fill]}>
          <View style={styles.cards}>
            <DriveCards />
          </View>
          {!isLandscape && (
            <View style={styles.instruments}>
              <Speedometer />
              {controls}
            </View>
          )}
          {bar}
        </View>
        {isLandscape && (
          <View style={styles.sideColumn}>
            <Speedometer />
            {controls}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', flexDirection: 'row', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  column: { gap: MARGIN, pointerEvents: 'box-none' },
  cards: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  instruments: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  sideColumn: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: MARGIN,
    pointerEvents: 'box-none',
  },
});
