import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` chooses a value; `tab` switches the content below. */
  optionRole?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

/** Segments that do not fit on one line wrap, so no label is truncated. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  style,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role={optionRole}
            aria-label={option.label}
            aria-checked={isTabList ? undefined : isSelected}
            aria-selected={isTabList ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.field,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.tiny,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADII.field - SPACING.tiny,
    overflow: 'hidden',
  },
});
