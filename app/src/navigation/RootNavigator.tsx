import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountScreen } from '../screens/AccountScreen';
import { AnalysingScreen } from '../screens/AnalysingScreen';
import { CatalogueCheckScreen } from '../screens/CatalogueCheckScreen';
import { CatalogueResultsScreen } from '../screens/CatalogueResultsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LegalNoteScreen } from '../screens/LegalNoteScreen';
import { NameSongsScreen } from '../screens/NameSongsScreen';
import { NewComparisonScreen } from '../screens/NewComparisonScreen';
import { PassagePlayerScreen } from '../screens/PassagePlayerScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SongChordsScreen } from '../screens/SongChordsScreen';
import { useColors } from '../theme';

/** Where horizontal drags seek or set the balance, only a swipe from the edge goes back. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    NewComparison: NewComparisonScreen,
    Analysing: AnalysingScreen,
    Results: ResultsScreen,
    SongChords: { screen: SongChordsScreen, options: EDGE_SWIPE_OPTIONS },
    PassagePlayer: { screen: PassagePlayerScreen, options: EDGE_SWIPE_OPTIONS },
    Record: RecordScreen,
    Account: AccountScreen,
    SignIn: SignInScreen,
    LegalNote: LegalNoteScreen,
    NameSongs: NameSongsScreen,
    CatalogueCheck: CatalogueCheckScreen,
    CatalogueResults: CatalogueResultsScreen,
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
