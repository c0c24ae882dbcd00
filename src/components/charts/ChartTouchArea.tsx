import type { ReactElement } from 'react';
import {
  View,
  type AccessibilityActionEvent,
  type ViewProps,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter, useLayoutDirection } from '../../i18n/LocaleProvider';
import type { Readout } from './ChartReadout';
import type { Point } from './plot';
import type { ChartSelection } from './useChartSelection';

/** A drag scrubs if it first moves this far sideways, and scrolls if it first moves this far up or down. */
const DRAG_THRESHOLD = 6;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  /** The accessible name. */
  summary: string;
  /** The readout of the selected item. */
  readout: Readout | null;
  selection: ChartSelection;
  width: number;
  /** `point` is measured from the top start corner. */
  findIndex: (point: Point) => number | null;
}

/** Selects an item by a tap, a sideways drag, or a screen reader's adjust gesture. */
export function ChartTouchArea({
  summary,
  readout,
  selection: { itemCount, selectedIndex, selectIndex },
  width,
  findIndex,
  ...viewProps
}: Props): ReactElement {
  const { formatList } = useFormatter();
  const isMirrored = useLayoutDirection() === 'rtl';

  function findTouchedIndex({ x, y }: Point): number | null {
    return findIndex({ x: isMirrored ? width - x : x, y });
  }

  function toggleSelection(point: Point): void {
    const index = findTouchedIndex(point);
    selectIndex(index === selectedIndex ? null : index);
  }

  /** The first adjustment selects the last item, and moving past it clears the selection. */
  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const lastIndex = itemCount - 1;
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = selectedIndex === null ? lastIndex : selectedIndex + offset;
    selectIndex(index > lastIndex ? null : Math.max(index, 0));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(point => selectIndex(findTouchedIndex(point))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(toggleSelection),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...viewProps}
        accessible
        // On iOS, `role="slider"` does not make a view adjustable.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={
          readout ? formatList([readout.label, readout.value]) : undefined
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustSelection}
      />
    </GestureDetector>
  );
}
