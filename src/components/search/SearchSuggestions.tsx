import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import type { Destination } from '../../types/navigation';
import { Button, ConfirmDialog, EmptyState, IconButton, Text } from '../ui';
import { PlaceRow } from './PlaceRow';

export type SavedPlaceName = 'home' | 'work';

const SAVED_PLACES = [
  { name: 'home', icon: 'home' },
  { name: 'work', icon: 'briefcase' },
] as const;

interface SearchSuggestionsProps {
  onSelect: (destination: Destination) => void;
  onEditSavedPlace: (name: SavedPlaceName) => void;
}

/** Home, Work and the recent destinations, shown while the field is empty. */
export function SearchSuggestions({
  onSelect,
  onEditSavedPlace,
}: SearchSuggestionsProps): ReactElement {
  const services = useServices();
  const texts = useTranslations().route.search;
  const destinations = useAppStore('destinations', (state) => state);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearRecents(): void {
    services.destinations.clearRecents();
    setIsConfirmingClear(false);
  }

  return (
    <>
      {SAVED_PLACES.map(({ name, icon }) => {
        const place = destinations[name];
        return (
          <View key={name} style={styles.row}>
            <View style={styles.rowMain}>
              <PlaceRow
                icon={icon}
                title={texts[name].title}
                subtitle={place?.name ?? texts.addAddress}
                position={place}
                onPress={() => (place ? onSelect(place) : onEditSavedPlace(name))}
              />
            </View>
            {place && (
              <IconButton
                icon="create-outline"
                color="foregroundMuted"
                accessibilityLabel={texts[name].edit}
                onPress={() => onEditSavedPlace(name)}
              />
            )}
          </View>
        );
      })}
      {destinations.recents.length === 0 ? (
        <EmptyState icon="navigate-outline" {...texts.empty} />
      ) : (
        <View style={styles.row}>
          <Text
            role="heading"
            size="label"
            weight="bold"
            color="foregroundMuted"
            style={styles.heading}
          >
            {texts.recent}
          </Text>
          <Button
            label={texts.clear}
            variant="ghost"
            size="medium"
            onPress={() => setIsConfirmingClear(true)}
          />
        </View>
      )}
      {destinations.recents.map((place, index) => (
        <PlaceRow
          key={index}
          icon="time"
          title={place.name}
          subtitle={place.address}
          position={place}
          onPress={() => onSelect(place)}
        />
      ))}
      <ConfirmDialog
        isVisible={isConfirmingClear}
        {...texts.clearDialog}
        confirmLabel={texts.clear}
        onConfirm={clearRecents}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  rowMain: { flex: 1 },
  heading: { flex: 1, paddingHorizontal: SPACING.md },
});
