import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldErrorText } from '../../components/FieldErrorText';
import { PressableScale } from '../../components/PressableScale';
import type { Weekday } from '../../domain/localDay';
import { useOrderedWeekdays } from '../../hooks/useOrderedWeekdays';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';

/** Longer names, such as the Arabic ones, do not fit a circle. */
const MAX_CIRCLE_LABEL_LENGTH = 4;
const ROW_MARGIN = SPACING.large - SPACING.tiny;
const TOGGLE_PADDING = 3;

interface Props {
  selectedWeekdays: Weekday[];
  error?: string;
  onChange: (weekdays: Weekday[]) => void;
}

interface ToggleProps {
  weekday: Weekday;
  isSelected: boolean;
  isCircle: boolean;
  onPress: () => void;
}

function WeekdayToggle({
  weekday,
  isSelected,
  isCircle,
  onPress,
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatter();
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.border,
  };
  return (
    <PressableScale
      role="checkbox"
      aria-label={formatWeekday(weekday, 'long')}
      aria-checked={isSelected}
      pressedScale={0.9}
      onPress={onPress}
      style={isCircle ? styles.circleTarget : styles.pillTarget}
    >
      <View style={[styles.shape, isCircle && styles.circle, colorStyle]}>
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textMuted'}
          style={isSelected && styles.selectedLabel}
        >
          {formatWeekday(weekday, 'short')}
        </AppText>
      </View>
    </PressableScale>
  );
}

/** One row of circles, or wrapping pills where seven touch targets do not fit. */
export function WeekdayPicker({
  selectedWeekdays,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const weekdays = useOrderedWeekdays();
  const minRowWidth = weekdays.length * MIN_TOUCH_SIZE * Math.max(fontScale, 1);
  const isSingleRow =
    minRowWidth <= width - 2 * ROW_MARGIN &&
    weekdays.every(
      weekday =>
        formatWeekday(weekday, 'short').length <= MAX_CIRCLE_LABEL_LENGTH,
    );

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter(selected => selected !== weekday)
        : [...selectedWeekdays, weekday].sort(),
    );
  }

  return (
    <View style={styles.container}>
      <View
        role="group"
        aria-label={t('reminders.editor.weekdays')}
        style={styles.toggles}
      >
        {weekdays.map(weekday => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={selectedWeekdays.includes(weekday)}
            isCircle={isSingleRow}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      {error !== undefined && <FieldErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tiny },
  toggles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.tiny,
  },
  circleTarget: { flex: 1, maxWidth: 72, padding: TOGGLE_PADDING },
  pillTarget: { minWidth: '24.9%', padding: TOGGLE_PADDING },
  shape: {
    minHeight: MIN_TOUCH_SIZE - 2 * TOGGLE_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  circle: { aspectRatio: 1, paddingHorizontal: 0 },
  selectedLabel: { fontFamily: FONTS.bold },
});
