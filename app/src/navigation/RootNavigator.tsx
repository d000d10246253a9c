import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnalysingScreen } from '../screens/AnalysingScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NewComparisonScreen } from '../screens/NewComparisonScreen';
import { useColors } from '../theme';
import { accountScreens } from './accountScreens';
import { catalogueScreens } from './catalogueScreens';
import { listeningScreens } from './listeningScreens';

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    NewComparison: NewComparisonScreen,
    Analysing: AnalysingScreen,
    ...listeningScreens,
    ...accountScreens,
    ...catalogueScreens,
  },
}).with(function StackWithMotionSetting({ Navigator }) {
  return (
    <Navigator
      screenOptions={{ animation: useReducedMotion() ? 'fade' : 'default' }}
    />
  );
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging types `useNavigation`.
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return (
    <Navigation
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    />
  );
}
