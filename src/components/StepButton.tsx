import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { StepKind } from '../domain/countEvent';
import { useCounterScheme } from '../theme/ThemeProvider';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { InlineIcon } from './InlineIcon';
import { isOverlappingTap } from './isOverlappingTap';
import { PressableScale } from './PressableScale';

const APPEARANCES = {
  inc: { icon: Plus, background: 'fill', glyph: 'onFill' },
  dec: { icon: Minus, background: 'tint', glyph: 'onTint' },
} as const;

interface Props {
  kind: StepKind;
  counterName: string;
  /** The counter's colour. */
  color: string;
  iconSize?: number;
  /** Looks disabled but still receives presses, so that the app can say why. */
  isDimmed?: boolean;
  /** Omit it to draw the button without making it a control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A counter's + or − button. Taps that overlap in time each call `onPress`. */
export function StepButton({
  kind,
  counterName,
  color,
  iconSize = 28,
  isDimmed = false,
  onPress,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const scheme = useCounterScheme(color);
  const { icon, background, glyph } = APPEARANCES[kind];
  const buttonStyle = [
    styles.button,
    { backgroundColor: scheme[background] },
    style,
  ];
  const content = (
    <View style={styles.glyph}>
      <InlineIcon
        icon={icon}
        size={iconSize}
        color={scheme[glyph]}
        strokeWidth={2.25}
      />
    </View>
  );

  function countOverlappingTap({
    currentTarget,
    nativeEvent,
  }: GestureResponderEvent): void {
    currentTarget.measure((_x, _y, width, height, left, top) => {
      const isOnButton = ({ pageX, pageY }: NativeTouchEvent): boolean =>
        pageX >= left &&
        pageX <= left + width &&
        pageY >= top &&
        pageY <= top + height;
      if (isOverlappingTap(nativeEvent, isOnButton)) {
        onPress?.();
      }
    });
  }

  if (onPress === undefined) {
    return (
      <View style={[buttonStyle, isDimmed && styles.dimmed]}>{content}</View>
    );
  }
  return (
    <PressableScale
      aria-label={t(kind === 'inc' ? 'home.increase' : 'home.decrease', {
        name: counterName,
      })}
      isDimmed={isDimmed}
      pressedScale={0.93}
      onPress={() => onPress()}
      onTouchEnd={countOverlappingTap}
      style={buttonStyle}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.panel,
  },
  // Makes the button itself the target of every touch.
  glyph: { pointerEvents: 'none' },
  dimmed: { opacity: DISABLED_OPACITY },
});
