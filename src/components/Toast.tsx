import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { DARK_PALETTE } from '../theme/palettes';
import {
  DURATIONS,
  FLOATING_SHADOW,
  MAX_DIALOG_WIDTH,
  RADII,
  SPACING,
} from '../theme/tokens';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

const TOAST_KINDS = {
  info: { icon: Info, color: 'link', visibilityTime: 3000 },
  success: { icon: CircleCheck, color: 'success', visibilityTime: 3000 },
  error: { icon: CircleAlert, color: 'danger', visibilityTime: 5000 },
} as const;

const SLIDE_ANIMATION = { type: 'timing', duration: DURATIONS.dialog } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

type ToastKind = keyof typeof TOAST_KINDS;

interface ToastOptions {
  kind: ToastKind;
  message: string;
}

/** Replaces the visible toast, and announces `message` to screen readers. */
export function showToast({ kind, message }: ToastOptions): void {
  const { visibilityTime } = TOAST_KINDS[kind];
  Toast.show({ type: kind, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps extends Pick<
  ToastConfigParams<unknown>,
  'text1' | 'isVisible'
> {
  kind: ToastKind;
}

/** It is dark in every theme, to stand out from the header that it covers. */
function ToastCard({
  kind,
  text1,
  isVisible,
}: ToastCardProps): ReactElement | null {
  if (text1 === undefined) {
    return null;
  }
  const { icon, color } = TOAST_KINDS[kind];
  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={styles.card}>
      <InlineIcon icon={icon} size={20} color={DARK_PALETTE[color]} />
      <AppText
        variant="callout"
        color={DARK_PALETTE.text}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: params => <ToastCard {...params} kind="info" />,
  success: params => <ToastCard {...params} kind="success" />,
  error: params => <ToastCard {...params} kind="error" />,
};

/**
 * Draws toasts above its earlier siblings and lets touches through. The host
 * that mounted last receives them, and hands a visible toast to the previous
 * host when it unmounts.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleToast = useRef<ToastShowParams | undefined>(undefined);

  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + SPACING.small}
        swipeable={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
        onShow={params => {
          visibleToast.current = params;
        }}
        onHide={() => {
          visibleToast.current = undefined;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none' },
  card: {
    maxWidth: MAX_DIALOG_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    paddingStart: SPACING.large,
    paddingEnd: 20,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: DARK_PALETTE.track,
    backgroundColor: DARK_PALETTE.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
