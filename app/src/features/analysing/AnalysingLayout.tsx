import type { ComponentProps, ReactElement } from 'react';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AnalysingLayout(
  screenProps: Omit<ComponentProps<typeof Screen>, 'header'>,
): ReactElement {
  return <Screen header={<Header title="Analysing" />} {...screenProps} />;
}
