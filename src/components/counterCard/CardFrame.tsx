import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import type { CounterFields } from '../../domain/counter';
import { blendColors } from '../../theme/colorMath';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/tokens';
import { AnimatedValue } from '../AnimatedValue';
import { CardTitle } from './CardTitle';
import {
  CONTROLS_WIDTH,
  INCREASE_BUTTON_SIZE,
  useCardLayout,
} from './useCardLayout';

const PRESSED_TINT_OPACITY = 0.07;

interface Props {
  counter: CounterFields;
  value: number;
  streakLength?: number;
  /** Without them the body is static text. */
  bodyProps?: PressableProps;
  /** Outside the body, so a tap that misses a button does not press the body. */
  controls: ReactNode;
  isDragged?: boolean;
  /** The caption below the value. */
  children: ReactNode;
}

/** A counter card's surface, title and value, and the layout of its caption and controls. */
export function CardFrame({
  counter,
  value,
  streakLength = 0,
  bodyProps,
  controls,
  isDragged = false,
  children,
}: Props): ReactElement {
  const { fill, cardBackground, cardBorder } = useCounterScheme(counter.color);
  const [isPressed, setIsPressed] = useState(false);
  const layout = LAYOUT_STYLES[useCardLayout(counter.name)];
  const colorStyle = {
    backgroundColor:
      isPressed && !isDragged
        ? blendColors(fill, cardBackground, PRESSED_TINT_OPACITY)
        : cardBackground,
    borderColor: isDragged ? fill : cardBorder,
    boxShadow: isDragged ? FLOATING_SHADOW : undefined,
  };
  const body = (
    <>
      <CardTitle counter={counter} streakLength={streakLength} />
      <View style={[styles.details, layout.details]}>
        <AnimatedValue value={value} unit={counter.suffix} maxFontSize={36} />
        {children}
      </View>
    </>
  );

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
          {body}
        </Pressable>
      ) : (
        <View style={[styles.body, layout.body]}>{body}</View>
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
  details: { gap: 2, justifyContent: 'center' },
});

const LAYOUT_STYLES = {
  row: StyleSheet.create({
    card: { flexDirection: 'row' },
    body: { flex: 1, paddingEnd: SPACING.small },
    details: { minHeight: INCREASE_BUTTON_SIZE },
    controls: { justifyContent: 'center', paddingEnd: SPACING.large },
  }),
  wideTitle: StyleSheet.create({
    card: {},
    body: { paddingEnd: SPACING.large },
    details: {
      minHeight: INCREASE_BUTTON_SIZE + SPACING.small,
      marginEnd: CONTROLS_WIDTH,
    },
    controls: {
      position: 'absolute',
      end: 0,
      bottom: 0,
      paddingEnd: SPACING.large,
      paddingVertical: SPACING.large,
    },
  }),
  stacked: StyleSheet.create({
    card: {},
    body: { paddingEnd: SPACING.large },
    details: {},
    controls: {
      paddingHorizontal: SPACING.medium,
      paddingBottom: SPACING.medium,
    },
  }),
};
