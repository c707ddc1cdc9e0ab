import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { FONT_SIZES, TAB_BAR_HEIGHT } from '../../theme';
import { Icon } from '../ui';

const TABS = [
  { name: 'index', labelKey: 'drive', icon: 'navigate' },
  { name: 'events', labelKey: 'events', icon: 'list' },
  { name: 'profile', labelKey: 'profile', icon: 'person-circle' },
] as const;

export function TabNavigator(): ReactElement {
  const { colors, fonts } = useTheme();
  const { common } = useTranslations();
  const insets = useSafeAreaInsets();
  const hasCompletedOnboarding = useAppStore('settings', (state) => state.hasCompletedOnboarding);
  const isGuiding = useAppStore('navigation', ({ guidance }) => guidance !== null);

  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.foregroundMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.regular, fontSize: FONT_SIZES.caption },
        tabBarStyle: {
          // During guidance Drive shows the trip bar at the bottom edge instead.
          display: isGuiding && route.name === 'index' ? 'none' : 'flex',
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.outline,
        },
      })}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: common.tabs[labelKey],
            tabBarAccessibilityLabel: common.tabs[labelKey],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'brandText' : 'foregroundMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
