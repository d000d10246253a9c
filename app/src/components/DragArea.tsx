import { clamp } from '@akin/engine';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useLayoutWidth } from './useLayoutWidth';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DragAreaProps {
  readonly accessibilityLabel: string;
  readonly valueText: string;
  /** Both receive the position of the finger as a fraction of the width. A tap only ends. */
  readonly onDrag: (fraction: number) => void;
  readonly onDragEnd: (fraction: number) => void;
  /** A screen reader's swipe up (1) or down (−1). */
  readonly onStep: (direction: 1 | -1) => void;
  readonly children: ReactNode;
}

/** Makes its content a horizontal slider. A vertical drag still scrolls the screen. */
export function DragArea({
  accessibilityLabel,
  valueText,
  onDrag,
  onDragEnd,
  onStep,
  children,
}: DragAreaProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const toFraction = (x: number): number => clamp(x / width, 0, 1);
  const panGesture = usePanGesture({
    testID: accessibilityLabel,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: ({ x }) => onDrag(toFraction(x)),
    onDeactivate: ({ x }) => onDragEnd(toFraction(x)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 12,
    onActivate: ({ x }) => onDragEnd(toFraction(x)),
  });

  return (
    <GestureDetector
      gesture={useCompetingGestures(panGesture, tapGesture)}
      touchAction="pan-y"
    >
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={event =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={onLayout}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
