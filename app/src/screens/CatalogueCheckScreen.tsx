import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CATALOGUE_CHECK_TITLE } from '../features/catalogueCheck/checkDescriptions';
import { PairCheckForm } from '../features/catalogueCheck/PairCheckForm';
import { SingleCheckForm } from '../features/catalogueCheck/SingleCheckForm';
import { ComparisonLoader } from '../features/comparison/ComparisonLoader';

/** With `comparisonId` it offers both songs of a comparison, and otherwise a slot that holds `trackId`. */
type CatalogueCheckScreenProps = StaticScreenProps<
  { comparisonId?: string; trackId?: string } | undefined
>;

export function CatalogueCheckScreen({
  route,
}: CatalogueCheckScreenProps): ReactElement {
  const { comparisonId, trackId } = route.params ?? {};
  return comparisonId ? (
    <ComparisonLoader comparisonId={comparisonId} title={CATALOGUE_CHECK_TITLE}>
      {records => <PairCheckForm records={records} />}
    </ComparisonLoader>
  ) : (
    <SingleCheckForm initialTrackId={trackId} />
  );
}
