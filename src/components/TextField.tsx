import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { isolateText } from '../i18n/bidi';
import { useLayoutDirection } from '../i18n/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, RADII, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldErrorText } from './FieldErrorText';
import { useFieldReveal } from './FieldScrollView';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown above the field, and its accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown below the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** Drawn inside the field, after the text. */
  trailing?: ReactNode;
  /** Applies to the container of the label, the field and the message. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  placeholder,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useFieldReveal(isFocused);
  const isRtl = useLayoutDirection() === 'rtl';
  // Unlike Text, TextInput does not mirror its alignment.
  const textAlign = isRtl ? 'right' : 'left';
  const validBorderColor = isFocused ? colors.link : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;
  const boxShadow = isFocused ? `0 0 0 1px ${borderColor}` : undefined;

  return (
    <View ref={containerRef} style={[styles.container, style]}>
      <AppText variant="captionStrong" color="textMuted" style={styles.caption}>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor, boxShadow },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          // An empty field has no text from which to take its direction.
          placeholder={
            isRtl && placeholder ? isolateText(placeholder) : placeholder
          }
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.link}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text, textAlign }]}
        />
        {trailing}
      </View>
      {error ? <FieldErrorText message={error} /> : null}
      {!error && hint !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  caption: { paddingHorizontal: SPACING.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    fontFamily: FONTS.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
