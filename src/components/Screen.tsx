import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  type ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Color, useColor } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { Divider } from './Divider';
import { FieldScrollView } from './FieldScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomPadding, useTopAndSidePadding } from './useSafeAreaPadding';

interface Props extends ScreenHeaderProps {
  /** Replaces the standard header; `null` shows none. */
  header?: ReactNode;
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** Drawn over the whole screen, insets included. */
  overlay?: ReactNode;
  /**
   * When false, the body has no padding and, without a footer, reaches the
   * bottom edge; its content applies `useBottomPadding`.
   */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  backgroundColor?: Color;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  overlay,
  isScrollable = true,
  scrollRef,
  backgroundColor = 'background',
  contentStyle,
  children,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  const backgroundStyle = { backgroundColor: useColor(backgroundColor) };
  const insetStyle = useTopAndSidePadding();

  return (
    <View style={[styles.fill, backgroundStyle]}>
      {/* Edge-to-edge Android does not resize the window, so it pads as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the content already pads.
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={Boolean(overlay)}
        collapsable={false}
        style={[styles.fill, insetStyle]}
      >
        <View style={styles.column}>
          {header === undefined ? <ScreenHeader {...headerProps} /> : header}
          <Divider style={!(isScrollable && isScrolled) && styles.invisible} />
          {isScrollable ? (
            <FieldScrollView
              scrollRef={scrollRef}
              onOffsetChange={offset => setIsScrolled(offset > 0)}
              hasOverflowDivider={Boolean(footer)}
              contentStyle={[
                styles.scrollContent,
                { paddingBottom: footer ? SPACING.medium : bottomPadding },
                contentStyle,
              ]}
            >
              {children}
            </FieldScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  invisible: { opacity: 0 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  scrollContent: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
  },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.small,
  },
});
