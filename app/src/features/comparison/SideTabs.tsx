import type { ReactElement } from 'react';

import { Tabs } from '../../components/Tabs';
import { SIDES, type Side } from '../../services/sides';

const OPTIONS = SIDES.map(side => ({ value: side, label: `Song ${side}` }));

interface SideTabsProps {
  readonly value: Side;
  readonly onValueChange: (side: Side) => void;
}

/** Chooses one of the two songs of a comparison. */
export function SideTabs(tabsProps: SideTabsProps): ReactElement {
  return <Tabs options={OPTIONS} {...tabsProps} />;
}
