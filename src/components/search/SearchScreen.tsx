import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenRoutePreview } from '../../hooks/useOpenRoutePreview';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { MAX_QUERY_LENGTH } from '../../services/navigation/createNavigationService';
import { SPACING } from '../../theme';
import type { Destination } from '../../types/navigation';
import { goBack } from '../../utils/goBack';
import { Icon, IconButton, Screen, TextField } from '../ui';
import { SavedPlaceEditor } from './SavedPlaceEditor';
import { SearchResults } from './SearchResults';
import { SearchSuggestions, type SavedPlaceName } from './SearchSuggestions';

export function SearchScreen(): ReactElement {
  const { destinations } = useServices();
  const { common, route } = useTranslations();
  const { bottom } = useSafeAreaInsets();
  const openRoutePreview = useOpenRoutePreview();
  const [text, setText] = useState('');
  const [editedPlaceName, setEditedPlaceName] = useState<SavedPlaceName | null>(null);
  const query = text.trim();
  const prompt = editedPlaceName ? route.search[editedPlaceName].prompt : route.search.prompt;

  function stopEditing(): void {
    setEditedPlaceName(null);
    setText('');
  }

  function savePlace(name: SavedPlaceName, destination: Destination | null): void {
    destinations.savePlace(name, destination);
    stopEditing();
  }

  function selectResult(destination: Destination): void {
    if (editedPlaceName) {
      savePlace(editedPlaceName, destination);
    } else {
      openRoutePreview(destination);
    }
  }

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={common.back}
        onPress={editedPlaceName ? stopEditing : goBack}
      />
      <View style={styles.field}>
        <TextField
          // A new key focuses the field again when its purpose changes.
          key={prompt}
          label={prompt}
          isLabelHidden
          placeholder={prompt}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          leading={<Icon name="search" size={20} color="foregroundMuted" />}
          trailing={
            text !== '' && (
              <View style={styles.clearButton}>
                <IconButton
                  icon="close-circle"
                  color="foregroundMuted"
                  accessibilityLabel={route.search.clearText}
                  onPress={() => setText('')}
                />
              </View>
            )
          }
        />
      </View>
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        {query !== '' && <SearchResults query={query} onSelect={selectResult} />}
        {query === '' && editedPlaceName && (
          <SavedPlaceEditor
            name={editedPlaceName}
            onRemove={() => savePlace(editedPlaceName, null)}
          />
        )}
        {query === '' && !editedPlaceName && (
          <SearchSuggestions onSelect={openRoutePreview} onEditSavedPlace={setEditedPlaceName} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  field: { flex: 1 },
  clearButton: { marginRight: -SPACING.sm - SPACING.xs },
  content: { flexGrow: 1 },
});
