import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { StepKind } from '../domain/countEvent';
import { isStepAllowed } from '../domain/step';
import { useFormatter } from '../i18n/LocaleProvider';
import { stepCounter } from '../state/counting';
import type { StateStore } from '../state/StateStore';
import { useHaptics } from './useHaptics';
import { useRunAction } from './useRunAction';

interface StepControls {
  /** Handles a tap on + or −, with its haptics, toast and announcement. */
  applyStep: (kind: StepKind) => void;
  /** Increases with each tap that was not counted. Shake when it changes. */
  rejectionCount: number;
}

export function useStepCounter(counterId: string): StepControls {
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const { formatAmountWithUnit } = useFormatter();
  const [rejectionCount, setRejectionCount] = useState(0);

  const applyStep = useCallback(
    (kind: StepKind) => {
      async function stepWithFeedback(store: StateStore): Promise<void> {
        const current = store.getState().summaries.get(counterId);
        // The tick is press feedback, so it does not wait for the commit.
        if (current && isStepAllowed(current.value, current.counter, kind)) {
          playHaptic('tick');
        }
        const { summary, milestone } = await stepCounter(
          store,
          counterId,
          kind,
        );
        if (milestone) {
          playHaptic(milestone);
        }
        AccessibilityInfo.announceForAccessibility(
          formatAmountWithUnit(summary.value, summary.counter.suffix),
        );
      }

      void runAction(stepWithFeedback).then(isCounted => {
        if (!isCounted) {
          playHaptic('rejection');
          setRejectionCount(count => count + 1);
        }
      });
    },
    [counterId, runAction, playHaptic, formatAmountWithUnit],
  );

  return { applyStep, rejectionCount };
}
