import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useTheme } from '../../theme/useTheme';
import { HomeScreen } from '../features/course/HomeScreen';
import { LevelResultScreen } from '../features/course/LevelResultScreen';
import { GuideScreen } from '../features/guide/GuideScreen';
import { PracticeSetupScreen } from '../features/practice/PracticeSetupScreen';
import { PracticeSummaryScreen } from '../features/practice/PracticeSummaryScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatisticsScreen } from '../features/statistics/StatisticsScreen';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" getComponent={() => PracticeSetupScreen} />
      <Tab.Screen name="Statistics" getComponent={() => StatisticsScreen} />
    </Tab.Navigator>
  );
}

/** With Metro's inline requires, `getComponent` keeps a screen's modules out of the launch. */
export function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const { isReduceMotionEnabled } = useAccessibility();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, card, text, divider } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border: divider },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReduceMotionEnabled ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}>
          <Stack.Screen
            name="Quiz"
            getComponent={() => QuizScreen}
            // A back swipe from anywhere would compete with scrolling the keyboard.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="LevelResult" getComponent={() => LevelResultScreen} />
          <Stack.Screen name="PracticeSummary" getComponent={() => PracticeSummaryScreen} />
          <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
