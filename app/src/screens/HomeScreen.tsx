import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../components/Button';
import { Screen } from '../components/Screen';
import { HistoryList } from '../features/home/HistoryList';
import { HomeHeader } from '../features/home/HomeHeader';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<HomeHeader />}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Check one song"
            onPress={() => navigation.navigate('CatalogueCheck')}
          />
          <Button
            label="New comparison"
            onPress={() => navigation.navigate('NewComparison')}
          />
        </ButtonRow>
      }
    >
      <HistoryList />
    </Screen>
  );
}
