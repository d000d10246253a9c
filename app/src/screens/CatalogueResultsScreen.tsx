import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { CheckProgress } from '../features/catalogueCheck/CheckProgress';
import { UnsuccessfulCheck } from '../features/catalogueCheck/UnsuccessfulCheck';
import {
  CATALOGUE_RESULTS_TITLE,
  CatalogueResultsView,
} from '../features/catalogueResults/CatalogueResultsView';
import { isCheckUnfinished } from '../repositories/catalogueCheck';
import { useCheckWithTrack } from '../state/catalogue';

/** Follows a saved check to its results or its refund. */
export function CatalogueResultsScreen({
  route,
}: StaticScreenProps<{ checkId: string }>): ReactElement {
  const { checkId } = route.params;
  const storedRecords = useCheckWithTrack(checkId);
  // A deleted check stays shown while the screen slides away.
  const [lastRecords, setLastRecords] = useState(storedRecords);
  if (storedRecords && storedRecords !== lastRecords) {
    setLastRecords(storedRecords);
  }
  const records = lastRecords ?? storedRecords;

  if (records === undefined) {
    return <Screen header={<Header title={CATALOGUE_RESULTS_TITLE} />} />;
  }
  if (records?.check.status === 'done') {
    return <CatalogueResultsView {...records} />;
  }
  if (records && isCheckUnfinished(records.check)) {
    return <CheckProgress {...records} />;
  }
  return <UnsuccessfulCheck checkId={checkId} check={records?.check} />;
}
