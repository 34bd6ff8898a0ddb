import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookmarkIcon, SettingsIcon, UsersIcon } from '../components/icons.js';
import { useTapGuard } from '../components/tapGuard.js';
import { RosterScreen } from '../screens/roster/RosterScreen.js';
import { SavedSetupsScreen } from '../screens/savedSetups/SavedSetupsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { renderWithOverlays } from '../screens/shared/OverlayProvider.js';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { fonts } from '../theme/typography.js';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 68;

function createTabOptions(title, Icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.tile, focused && createTintStyle(colors.accent)]}>
        <Icon color={color} size={22} strokeWidth={1.8} />
      </View>
    ),
  };
}

export function MainTabs() {
  const tapGuard = useTapGuard();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderWithOverlays}
      screenListeners={{
        tabPress: (event) => tapGuard.getState().isActive && event.preventDefault(),
      }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.tile,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="Roster"
        component={RosterScreen}
        options={createTabOptions('Roster', UsersIcon)}
      />
      <Tabs.Screen
        name="SavedSetups"
        component={SavedSetupsScreen}
        options={createTabOptions('Saved setups', BookmarkIcon)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', SettingsIcon)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, backgroundColor: colors.tabBar },
  tile: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  label: { marginTop: spacing.xs, fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
});
