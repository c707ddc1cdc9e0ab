import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { Button, ConfirmDialog, EmptyState } from '../ui';
import type { SavedPlaceName } from './SearchSuggestions';

interface SavedPlaceEditorProps {
  name: SavedPlaceName;
  onRemove: () => void;
}

/** Shown while the user is about to search for Home or Work. */
export function SavedPlaceEditor({ name, onRemove }: SavedPlaceEditorProps): ReactElement {
  const texts = useTranslations().route.search;
  const place = useAppStore('destinations', (destinations) => destinations[name]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <>
      <EmptyState
        icon={name === 'home' ? 'home-outline' : 'briefcase-outline'}
        title={texts[name].prompt}
        message={texts.savedPlaceHint}
      />
      {place && (
        <Button
          label={texts.removeAddress}
          variant="danger"
          style={styles.button}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={texts.removeQuestion}
        message={place?.name ?? ''}
        confirmLabel={texts.removeAddress}
        onConfirm={onRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: SPACING.md },
});
