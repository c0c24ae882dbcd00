import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useColor } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const VARIANT_COLORS = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'surfaceRaised', label: 'text' },
  text: { background: 'transparent', label: 'link' },
  danger: { background: 'danger', label: 'onDanger' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const backgroundColor = useColor(VARIANT_COLORS[variant].background);
  const labelColor = useColor(VARIANT_COLORS[variant].label);
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={() => {
        if (!isLoading) {
          onPress();
        }
      }}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <Spinner color={labelColor} />}
      {!isLoading && icon && (
        <InlineIcon icon={icon} size={20} color={labelColor} />
      )}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
