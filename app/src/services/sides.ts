export const SIDES = ['A', 'B'] as const;

/** One of the two songs of a comparison. */
export type Side = (typeof SIDES)[number];
export type Pair<Value> = Readonly<Record<Side, Value>>;

export function createPair<Value>(
  getValue: (side: Side) => Value,
): Pair<Value> {
  return { A: getValue('A'), B: getValue('B') };
}
