import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import type { Route } from '../../types/api';
import type { RoutePreview } from '../../types/navigation';
import { Banner, Button, LoadingRows, Text } from '../ui';
import { RouteOption } from './RouteOption';

interface RoutePreviewPanelProps {
  preview: RoutePreview;
}

export function RoutePreviewPanel({ preview }: RoutePreviewPanelProps): ReactElement {
  const { navigation, platform } = useServices();
  const { common, route: texts } = useTranslations();
  const { destination } = preview;
  const routes = preview.status === 'ready' ? preview.routes : [];
  const selectedRoute = preview.status === 'ready' ? routes[preview.selectedIndex] : undefined;
  const hasClosure = useAppStore('events', ({ events }) =>
    events.some(({ id, type }) => type === 'closure' && selectedRoute?.event_ids.includes(id)),
  );

  function startGuidance(): void {
    platform.device.playHaptic('success');
    navigation.startGuidance();
  }

  return (
    <View style={styles.panel}>
      <View>
        <Text role="heading" size="title" weight="bold" numberOfLines={2}>
          {destination.name}
        </Text>
        {!!destination.address && (
          <Text size="label" color="foregroundMuted" numberOfLines={1}>
            {destination.address}
          </Text>
        )}
      </View>
      {preview.status === 'loading' && <LoadingRows rowCount={1} />}
      {preview.status === 'failed' && (
        <Banner
          icon={preview.error === 'offline' ? 'cloud-offline' : 'alert-circle'}
          {...texts.errors[preview.error]}
        />
      )}
      {selectedRoute && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={texts.preview.routes}
          showsHorizontalScrollIndicator={false}
          style={styles.options}
          contentContainerStyle={styles.optionsContent}
        >
          {routes.map((route, index) => (
            <RouteOption
              key={index}
              route={route}
              isFastest={isFastestRoute(route, routes)}
              isCompact={routes.length > 2}
              isSelected={route === selectedRoute}
              onPress={() => navigation.selectRoute(index)}
            />
          ))}
        </ScrollView>
      )}
      {hasClosure && <Banner icon="remove-circle" variant="danger" {...texts.preview.closure} />}
      {preview.status === 'failed' ? (
        <Button
          label={common.retry}
          icon="refresh"
          onPress={() => void navigation.planRoute(destination)}
        />
      ) : (
        <Button
          label={texts.preview.go}
          icon="navigate"
          isDisabled={!selectedRoute}
          onPress={startGuidance}
        />
      )}
    </View>
  );
}

/** Compares whole minutes, so that the label never separates routes that show the same time. */
function isFastestRoute(route: Route, routes: Route[]): boolean {
  const getMinutes = ({ duration_s: durationS }: Route): number => Math.round(durationS / 60);
  const otherRoutes = routes.filter((other) => other !== route);
  return (
    otherRoutes.length > 0 && otherRoutes.every((other) => getMinutes(route) < getMinutes(other))
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm + SPACING.xs, padding: SPACING.md },
  options: { marginHorizontal: -SPACING.md },
  optionsContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
