import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const LEADING_MINUS = /^\s*[-−]/;
const LEADING_PLUS = /^\s*\+?/;

interface Props extends Omit<TextFieldProps, 'trailing' | 'inputMode'> {
  /** Adds a button that changes the sign, because the decimal keypad has no minus. */
  hasSignToggle?: boolean;
  /** Shown after the text. */
  unit?: string;
}

function toggleSign(text: string): string {
  return LEADING_MINUS.test(text)
    ? text.replace(LEADING_MINUS, '')
    : text.replace(LEADING_PLUS, '-');
}

/** A field with the decimal keypad. The caller parses and validates the text. */
export function AmountField({
  hasSignToggle = false,
  unit = '',
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      autoCorrect={false}
      {...fieldProps}
      inputMode="decimal"
      trailing={
        <>
          {unit !== '' && (
            <AppText
              variant="callout"
              color="textMuted"
              numberOfLines={1}
              style={styles.unit}
            >
              {unit}
            </AppText>
          )}
          {hasSignToggle && (
            <IconButton
              icon={Diff}
              iconSize={18}
              color="link"
              label={t('common.changeSign', { label })}
              onPress={() => onChangeText(toggleSign(value))}
              style={styles.signToggle}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '40%', marginEnd: SPACING.large },
  signToggle: { marginStart: -SPACING.large },
});
