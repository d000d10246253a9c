import { CatalogueCheckScreen } from '../screens/CatalogueCheckScreen';
import { CatalogueResultsScreen } from '../screens/CatalogueResultsScreen';
import { NameSongsScreen } from '../screens/NameSongsScreen';

export const catalogueScreens = {
  NameSongs: NameSongsScreen,
  CatalogueCheck: CatalogueCheckScreen,
  CatalogueResults: CatalogueResultsScreen,
};
