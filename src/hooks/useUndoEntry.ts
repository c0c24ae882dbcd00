import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../components/Toast';
import type { CounterSummary } from '../domain/counterSummary';
import { useFormatter } from '../i18n/LocaleProvider';
import { undoLastEntry } from '../state/historyEdits';
import { hasUndoableEntry } from '../state/recentActivity';
import type { StateStore } from '../state/StateStore';
import { useCounterQuery } from './useCounterQuery';
import { useHaptics } from './useHaptics';
import { useRunAction } from './useRunAction';

interface UndoControls {
  canUndo: boolean;
  /** Each call removes one more entry. */
  undoEntry: () => void;
}

export function useUndoEntry(summary: CounterSummary): UndoControls {
  const { t } = useTranslation();
  const { formatAmountWithUnit } = useFormatter();
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const { result: hasEntry } = useCounterQuery(summary, hasUndoableEntry);
  const { id, locked, suffix } = summary.counter;

  async function undoWithFeedback(store: StateStore): Promise<void> {
    const { value } = await undoLastEntry(store, id);
    playHaptic('tick');
    showToast({ kind: 'success', message: t('detail.undone') });
    AccessibilityInfo.announceForAccessibility(
      formatAmountWithUnit(value, suffix),
    );
  }

  return {
    canUndo: hasEntry === true && !locked,
    undoEntry: () => void runAction(undoWithFeedback),
  };
}
