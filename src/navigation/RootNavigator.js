import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { MatchSetupScreen } from '../screens/matchSetup/MatchSetupScreen.js';
import { renderWithOverlays } from '../screens/shared/OverlayProvider.js';
import { TeamsScreen } from '../screens/teams/TeamsScreen.js';
import { colors } from '../theme/colors.js';
import { fonts } from '../theme/typography.js';
import { MainTabs } from './MainTabs.js';

const RootStack = createNativeStackNavigator();

// The default theme sets fontWeight, which makes Android replace a loaded font with the system's.
const semibold = { fontFamily: fonts.semibold };
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.tabBar,
    border: colors.divider,
  },
  fonts: {
    regular: { fontFamily: fonts.regular },
    medium: semibold,
    bold: semibold,
    heavy: semibold,
  },
};

export function RootNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {/* On iOS 26 the full-screen back gesture would capture drags on sliders. */}
      <RootStack.Navigator
        screenLayout={renderWithOverlays}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}
      >
        <RootStack.Screen name="Tabs" component={MainTabs} />
        <RootStack.Screen name="MatchSetup" component={MatchSetupScreen} />
        <RootStack.Screen name="Teams" component={TeamsScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
