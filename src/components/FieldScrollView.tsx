import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColor } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';

const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface Props {
  scrollRef?: RefObject<ScrollView | null>;
  onOffsetChange?: (offset: number) => void;
  /** Draws a line along the bottom edge while the content is taller than the viewport. */
  hasOverflowDivider?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A scroll view that keeps the focused field visible when the keyboard shrinks it. */
export function FieldScrollView({
  scrollRef,
  onOffsetChange,
  hasOverflowDivider = false,
  contentStyle,
  children,
}: Props): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Overflow within the content's bottom padding cuts nothing off.
  const isOverflowing = contentHeight > viewportHeight + SPACING.medium;
  const borderColor = useColor(isOverflowing ? 'border' : 'transparent');
  const animated = !useReducedMotion();

  const revealField = useCallback(
    (field: View) => {
      if (contentRef.current === null || viewportHeight === 0) {
        return;
      }
      field.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const minOffset = y + height + SPACING.medium - viewportHeight;
        if (minOffset > offsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated });
        }
      });
    },
    [viewportHeight, scrollViewRef, animated],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        onOffsetChange?.(offsetRef.current);
      }}
      style={hasOverflowDivider && [styles.divided, { borderColor }]}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} style={[styles.grow, contentStyle]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

/**
 * Returns a ref for a field's container. While `isFocused`, the container is
 * scrolled into view at focus and whenever the viewport's height changes.
 */
export function useFieldReveal(isFocused: boolean): RefObject<View | null> {
  const revealField = use(RevealFieldContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && fieldRef.current) {
      revealField?.(fieldRef.current);
    }
  }, [isFocused, revealField]);
  return fieldRef;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  divided: { borderBottomWidth: 1 },
});
