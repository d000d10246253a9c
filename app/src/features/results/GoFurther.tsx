import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

export function GoFurther({
  comparisonId,
}: {
  readonly comparisonId: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Go further" />
      <ListRow
        title="Name songs"
        subtitle="Sends a fingerprint, never audio"
        onPress={() => navigation.navigate('NameSongs', { comparisonId })}
      />
      <ListRow
        title="Catalogue check (Track A or B)"
        subtitle="Finds similar released songs · 1 check"
        onPress={() => navigation.navigate('CatalogueCheck', { comparisonId })}
      />
    </>
  );
}
