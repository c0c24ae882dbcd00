import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CounterSummary } from '../domain/counterSummary';
import { useFormatter } from '../i18n/LocaleProvider';
import type { Color } from '../theme/ThemeProvider';
import {
  MAX_NUMBER_FONT_SCALE,
  SPACING,
  type TextVariant,
} from '../theme/tokens';
import { AnimatedValue } from './AnimatedValue';
import { AppText } from './AppText';

interface Props {
  summary: CounterSummary;
  maxFontSize: number;
  unitVariant: TextVariant;
  color?: Color;
}

/** A counter's value, centred above its unit. */
export function StackedValue({
  summary,
  maxFontSize,
  unitVariant,
  color,
}: Props): ReactElement {
  const { formatAmountWithUnit } = useFormatter();
  const { value, counter } = summary;
  return (
    <View style={styles.stack}>
      <AnimatedValue
        value={value}
        maxFontSize={maxFontSize}
        color={color}
        isCentered
        accessibleName={formatAmountWithUnit(value, counter.suffix)}
      />
      {counter.suffix !== '' && (
        <AppText
          aria-hidden
          variant={unitVariant}
          isCentered
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          style={styles.unit}
        >
          {counter.suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch' },
  // Balances the empty space above the digits in the number's line box.
  unit: { marginBottom: SPACING.medium },
});
