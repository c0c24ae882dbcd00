import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { PressableScale } from './PressableScale';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Narrow padding, for chips that stretch to share a row. */
  isCompact?: boolean;
  /** The accessible name, where it differs from `label`. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill 40 high inside a touch target 48 high. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isDisabled = false,
  isCompact = false,
  accessibleName = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const unselectedColor = isSelected === undefined ? 'text' : 'textMuted';
  const labelColor = isSelected ? 'onPrimary' : unselectedColor;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isCompact && styles.compact, colorStyle]}>
        {icon && <InlineIcon icon={icon} size={16} color={labelColor} />}
        <AppText
          variant="label"
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.tiny },
  pill: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: SPACING.small },
  label: { flexShrink: 1 },
});
