import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { StepKind } from '../domain/countEvent';
import { useCounterScheme } from '../theme/ThemeProvider';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Icon } from './Icon';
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

/** A counter's + or − button. */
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
    <Icon
      icon={icon}
      size={iconSize}
      color={scheme[glyph]}
      strokeWidth={2.25}
    />
  );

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
  dimmed: { opacity: DISABLED_OPACITY },
});
