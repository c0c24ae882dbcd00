import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { useLayoutDirection } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS, RADII, SPACING } from '../../theme/tokens';

/** A touch that slides less than this many points is still a tap. */
const SWIPE_ACTIVATION_OFFSET = 24;

/** Further than any touch travels, so the opposite direction never cancels a tap. */
const UNREACHABLE_OFFSET = 10_000;

const SPRING = { duration: DURATIONS.change, dampingRatio: 1 };

interface Props {
  isEnabled: boolean;
  /** Resolves to whether the row was deleted. Otherwise the row closes. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

function DeleteAction({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
  }));
  return (
    <Animated.View
      style={[styles.action, { backgroundColor: colors.danger }, animatedStyle]}
    >
      <Icon icon={Trash} size={26} color="onDanger" />
    </Animated.View>
  );
}

function renderDeleteAction(progress: SharedValue<number>): ReactElement {
  return <DeleteAction progress={progress} />;
}

/** Swipeable's sides are physical, so it does not mirror by itself. */
const DIRECTION_PROPS = {
  ltr: {
    renderRightActions: renderDeleteAction,
    dragOffsetFromRightEdge: SWIPE_ACTIVATION_OFFSET,
    dragOffsetFromLeftEdge: UNREACHABLE_OFFSET,
  },
  rtl: {
    renderLeftActions: renderDeleteAction,
    dragOffsetFromLeftEdge: SWIPE_ACTIVATION_OFFSET,
    dragOffsetFromRightEdge: UNREACHABLE_OFFSET,
  },
};

/** A swipe towards the start of the row calls `onDelete`. */
export function SwipeToDelete({
  isEnabled,
  onDelete,
  children,
}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const direction = useLayoutDirection();

  async function deleteOrClose(): Promise<void> {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      {...DIRECTION_PROPS[direction]}
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={3}
      animationOptions={SPRING}
      onSwipeableOpen={() => void deleteOrClose()}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The card slides and shakes into the screen margin.
  container: { overflow: 'visible' },
  action: {
    width: 80,
    marginStart: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
