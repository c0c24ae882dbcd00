import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/dialog/useConfirm';
import { showToast } from '../../components/Toast';
import {
  createReminderDraft,
  resolveDraftDate,
  type DatedReminderDraft,
  type ReminderDraft,
} from '../../domain/reminderDraft';
import type { ZonedInstant } from '../../domain/reminderOccurrences';
import {
  validateReminderFields,
  type ReminderFieldErrors,
} from '../../domain/reminderSchema';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useReminderOutcomeToast } from '../../hooks/useReminderOutcomeToast';
import { useAppState } from '../../hooks/useStateStore';
import { useZonedNow } from '../../hooks/useZonedNow';
import {
  createReminder,
  deleteReminder,
  editReminder,
} from '../../state/reminders';

interface ReminderEditor {
  draft: DatedReminderDraft;
  errors: ReminderFieldErrors;
  now: ZonedInstant;
  isSaving: boolean;
  editDraft: (edits: Partial<ReminderDraft>) => void;
  /** Leaves the screen once the draft is stored. */
  saveDraft: () => Promise<void>;
  /** Asks, deletes and leaves the screen. */
  confirmAndDelete: (reminderId: string) => Promise<void>;
}

/** Edits `reminderId`, or a new reminder of `counterId` if it is undefined. */
export function useReminderEditor(
  counterId: string,
  reminderId: string | undefined,
): ReminderEditor {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const showOutcome = useReminderOutcomeToast();
  const { runAction, isRunning } = useExclusiveAction();
  const now = useZonedNow();
  const reminder = useAppState(state =>
    state.reminders.find(({ id }) => id === reminderId),
  );
  const [initialDraft] = useState(() => createReminderDraft(now, reminder));
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeScreen = useDiscardGuard(
    JSON.stringify(editedDraft) !== JSON.stringify(initialDraft),
  );
  const draft = resolveDraftDate(editedDraft, now);
  const errors = validateReminderFields(draft, now);

  async function saveDraft(): Promise<void> {
    setIsSubmitted(true);
    const [firstError] = Object.values(errors);
    if (firstError !== undefined) {
      // The field's own message can be scrolled out of view.
      showToast({ kind: 'info', message: t(`reminders.errors.${firstError}`) });
      playHaptic('rejection');
      return;
    }
    await runAction(async store => {
      const outcome = await (reminderId === undefined
        ? createReminder(store, counterId, draft)
        : editReminder(store, reminderId, draft));
      showOutcome(outcome);
      closeScreen();
    });
  }

  async function confirmAndDelete(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reminders.editor.deleteQuestion'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(store => deleteReminder(store, id).then(closeScreen));
    }
  }

  return {
    draft,
    // A weekly draft starts with no weekday, which is not yet a mistake.
    errors: isSubmitted ? errors : { ...errors, weekdays: undefined },
    now,
    isSaving: isRunning,
    editDraft: edits => setEditedDraft(current => ({ ...current, ...edits })),
    saveDraft,
    confirmAndDelete,
  };
}
