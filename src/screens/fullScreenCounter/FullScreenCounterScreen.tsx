import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Shake } from '../../components/Shake';
import {
  useBottomPadding,
  useTopAndSidePadding,
} from '../../components/useSafeAreaPadding';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useStepCounter } from '../../hooks/useStepCounter';
import type { ScreenProps } from '../../navigation/routes';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { LockedNotice } from '../common/LockedNotice';
import { CorrectionButtons } from './CorrectionButtons';
import { FullScreenHeader } from './FullScreenHeader';
import { FullScreenValue } from './FullScreenValue';
import { TapSurface } from './TapSurface';

/** The whole screen is the + button, apart from the close button and the footer. */
export function FullScreenCounterScreen({
  navigation,
  route,
}: ScreenProps<'FullScreenCounter'>): ReactElement {
  const { counterId } = route.params;
  const { t } = useTranslation();
  const summary = useCounterSummary(counterId);
  const { name, color, locked } = summary.counter;
  const scheme = useCounterScheme(color);
  const { applyStep, rejectionCount } = useStepCounter(counterId);
  const insetStyle = useTopAndSidePadding();
  const paddingBottom = useBottomPadding();
  const [footerTop, setFooterTop] = useState(Infinity);
  useKeepAwake();
  useCloseWhenRemoved(counterId);

  return (
    <View style={[styles.screen, { backgroundColor: scheme.screenBackground }]}>
      <TapSurface
        label={t('home.increase', { name })}
        pressedColor={scheme.tint}
        footerTop={footerTop}
        onTap={() => applyStep('inc')}
      />
      <View style={[styles.foreground, insetStyle]}>
        <FullScreenHeader title={name} onClose={() => navigation.goBack()} />
        <View style={styles.value}>
          <Shake rejectionCount={rejectionCount}>
            <FullScreenValue summary={summary} />
          </Shake>
        </View>
        <View
          // If it were flattened, a touch between its buttons would count.
          collapsable={false}
          onLayout={event => setFooterTop(event.nativeEvent.layout.y)}
          style={[styles.footer, { paddingBottom }]}
        >
          {locked ? (
            <LockedNotice counterId={counterId} />
          ) : (
            <CorrectionButtons
              summary={summary}
              onDecrease={() => applyStep('dec')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  foreground: { flex: 1, pointerEvents: 'box-none' },
  value: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.extraLarge,
    pointerEvents: 'none',
  },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.large,
  },
});
