import { PassagePlayerScreen } from '../screens/PassagePlayerScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { SongChordsScreen } from '../screens/SongChordsScreen';

export const listeningScreens = {
  Results: ResultsScreen,
  SongChords: SongChordsScreen,
  PassagePlayer: {
    screen: PassagePlayerScreen,
    // Horizontal drags seek and set the balance, so only a swipe from the edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
  Record: RecordScreen,
};
