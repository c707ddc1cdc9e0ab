import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { InsetsOverrideContext } from '../../contexts/InsetsOverrideContext';
import { LanguageContext } from '../../contexts/LanguageContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useResolvedTheme } from '../../hooks/useResolvedTheme';
import { useServices } from '../../hooks/useServices';
import { resolveLanguage } from '../../i18n';

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const { queryClient } = useServices();
  const systemLanguage = useAppStore('device', (device) => device.systemLanguage);
  const language = useAppStore('settings', (settings) =>
    resolveLanguage(settings.language, systemLanguage),
  );
  const theme = useResolvedTheme(language);
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <InsetsProvider>
          <LanguageContext value={language}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
              <GestureHandlerRootView
                style={[styles.root, { backgroundColor: theme.colors.background }]}
              >
                {children}
              </GestureHandlerRootView>
            </ThemeContext>
          </LanguageContext>
        </InsetsProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

function InsetsProvider({ children }: AppProvidersProps): ReactElement {
  const measuredInsets = useSafeAreaInsets();
  const insets = use(InsetsOverrideContext) ?? measuredInsets;
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
