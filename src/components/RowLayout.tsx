import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

const TONE_COLORS = {
  default: { icon: 'textMuted', title: 'text' },
  link: { icon: 'link', title: 'link' },
  danger: { icon: 'danger', title: 'danger' },
} as const;

/** A subtitle may say why the row is disabled, so the row as a whole is not dimmed. */
const DISABLED_COLORS = { icon: 'track', title: 'track' } as const;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** The current setting. It moves below the title when both do not fit. */
  value?: string;
  icon?: IconComponent;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  tone?: keyof typeof TONE_COLORS;
  isTitleBold?: boolean;
  /** For a row that stands alone or holds a paragraph. */
  hasLargePadding?: boolean;
  isDisabled?: boolean;
}

interface Props extends RowContentProps {
  /** Without them the row is static text. */
  pressableProps?: PressableProps;
  /** Indicators at the end of the row. */
  children?: ReactNode;
}

/** The layout that `Row` and `SwitchRow` share. */
export function RowLayout({
  title,
  subtitle,
  value,
  icon,
  leading,
  tone = 'default',
  isTitleBold = false,
  hasLargePadding = false,
  isDisabled = false,
  pressableProps,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const toneColors = isDisabled ? DISABLED_COLORS : TONE_COLORS[tone];
  const rowStyle = [styles.row, hasLargePadding && styles.largePadding];
  const content = (
    <>
      {leading ??
        (icon && (
          <Icon
            icon={icon}
            size={22}
            strokeWidth={1.8}
            color={toneColors.icon}
          />
        ))}
      <View style={styles.texts}>
        <View style={styles.shrink}>
          <AppText
            variant={isTitleBold ? 'bodyStrong' : 'body'}
            color={toneColors.title}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="callout" color="textMuted" style={styles.shrink}>
            {value}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (pressableProps === undefined) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [
        rowStyle,
        pressed && { backgroundColor: colors.surfaceRaised },
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: 10,
  },
  largePadding: { paddingVertical: SPACING.large },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
