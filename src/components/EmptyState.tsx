import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Color } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  title: string;
  message?: string;
  icon?: IconComponent;
  iconColor?: Color;
  iconBackgroundColor?: Color;
  /** Drawn in place of `icon`. */
  illustration?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** Fills the free space of its parent and centres its content in it. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  iconBackgroundColor,
  illustration,
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {illustration ??
        (icon && (
          <IconTile
            icon={icon}
            size={80}
            color={iconColor}
            backgroundColor={iconBackgroundColor}
          />
        ))}
      <View style={styles.block}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="callout" color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.block}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.extraLarge,
  },
  block: { width: '100%', maxWidth: 320, gap: SPACING.small },
});
