import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licenses from '../../../assets/licenses.json';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { Card, Icon, ListRow, Screen, ScreenHeader, Text } from '../ui';

export function LicensesScreen(): ReactElement {
  const { about } = useTranslations();
  const { bottom } = useSafeAreaInsets();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen header={<ScreenHeader title={about.licenses} />} isScrollable={false}>
      <FlashList
        data={licenses.packages}
        extraData={expandedName}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item: { name, textIndex } }) => {
          const isExpanded = name === expandedName;
          return (
            <View>
              <ListRow
                title={name}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="foregroundMuted"
                  />
                }
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Card style={styles.license}>
                  <Text size="caption" color="foregroundMuted">
                    {licenses.texts[textIndex]}
                  </Text>
                </Card>
              )}
            </View>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  license: { marginHorizontal: SPACING.md, padding: SPACING.md },
});
