import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { blendColors } from '../../theme/colorMath';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/tokens';
import { useIsCardStacked } from './useIsCardStacked';

const PRESSED_TINT_OPACITY = 0.07;

interface Props {
  /** The counter's colour. */
  color: string;
  /** Without them the body is static text. */
  bodyProps?: PressableProps;
  /** Outside the body, so a tap that misses a button does not press the body. */
  controls: ReactNode;
  isDragged?: boolean;
  children: ReactNode;
}

/** The surface of a counter card, and the layout of its body and controls. */
export function CardFrame({
  color,
  bodyProps,
  controls,
  isDragged = false,
  children,
}: Props): ReactElement {
  const { fill, cardBackground, cardBorder } = useCounterScheme(color);
  const [isPressed, setIsPressed] = useState(false);
  const layout = useIsCardStacked() ? stackedLayout : rowLayout;
  const colorStyle = {
    backgroundColor:
      isPressed && !isDragged
        ? blendColors(fill, cardBackground, PRESSED_TINT_OPACITY)
        : cardBackground,
    borderColor: isDragged ? fill : cardBorder,
    boxShadow: isDragged ? FLOATING_SHADOW : undefined,
  };

  return (
    <View style={[styles.card, layout.card, colorStyle]}>
      {bodyProps ? (
        <Pressable
          role="button"
          {...bodyProps}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={[styles.body, layout.body]}
        >
          {children}
        </Pressable>
      ) : (
        <View style={[styles.body, layout.body]}>{children}</View>
      )}
      <View style={layout.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1 },
  body: {
    gap: 2,
    paddingStart: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.card,
  },
});

const rowLayout = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, paddingEnd: SPACING.small },
  controls: { justifyContent: 'center', paddingEnd: SPACING.large },
});

const stackedLayout = StyleSheet.create({
  card: { flexDirection: 'column' },
  body: { paddingEnd: SPACING.large },
  controls: {
    paddingHorizontal: SPACING.medium,
    paddingBottom: SPACING.medium,
  },
});
