import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toast';
import {
  createEntryTime,
  getEntryTimestamp,
  isFutureEntryTime,
} from '../../domain/entryTime';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useStateStore } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { addEntry } from '../../state/historyEdits';
import { getTimeContext } from '../../state/timeContext';
import { EntryPreview } from './EntryPreview';
import { EntryTimeFields } from './EntryTimeFields';

export function AddEntryScreen({
  navigation,
  route,
}: ScreenProps<'AddEntry'>): ReactElement {
  const { counterId, day } = route.params;
  const { t } = useTranslation();
  const store = useStateStore();
  const { counter } = useCounterSummary(counterId);
  const { runAction, isRunning } = useExclusiveAction();
  const scrollRef = useRef<ScrollView>(null);
  const form = useAmountForm({
    initialAmount: counter.step,
    isZeroAllowed: false,
  });
  const [initialTime] = useState(() =>
    createEntryTime(day, getTimeContext(store)),
  );
  const [entryTime, setEntryTime] = useState(initialTime);
  const closeScreen = useDiscardGuard(
    form.isEdited ||
      entryTime.day !== initialTime.day ||
      entryTime.time !== initialTime.time,
  );
  useCloseWhenRemoved(counterId);

  async function saveEntry(): Promise<void> {
    // The keyboard or an inline picker can hide the field that has an error.
    Keyboard.dismiss();
    const context = getTimeContext(store);
    if (isFutureEntryTime(entryTime, context)) {
      scrollRef.current?.scrollToEnd();
      return;
    }
    scrollRef.current?.scrollTo({ y: 0 });
    await form.submitAmount(async amount => {
      const timestamp = getEntryTimestamp(entryTime, context);
      await addEntry(store, counterId, { amount, timestamp });
      showToast({ kind: 'success', message: t('detail.addEntry.done') });
      closeScreen();
    });
  }

  return (
    <Screen
      title={t('detail.addEntry.title')}
      onClose={() => navigation.goBack()}
      closeLabel={t('common.cancel')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('detail.addEntry.save')}
          isLoading={isRunning}
          onPress={() => void runAction(saveEntry)}
        />
      }
    >
      <EntryPreview
        counter={counter}
        amount={form.amount ?? 0}
        entryTime={entryTime}
      />
      <AmountField
        {...form.fieldProps}
        label={t('detail.addEntry.amount')}
        hint={t('detail.addEntry.amountHint')}
        unit={counter.suffix}
        hasSignToggle
        selectTextOnFocus
      />
      <View>
        <SectionLabel>{t('detail.addEntry.when')}</SectionLabel>
        <SegmentedControl
          label={t('detail.addEntry.when')}
          options={[
            { value: 'now', label: t('detail.addEntry.now') },
            { value: 'earlier', label: t('detail.addEntry.earlier') },
          ]}
          value={entryTime.isNow ? 'now' : 'earlier'}
          onChange={option =>
            setEntryTime({ ...entryTime, isNow: option === 'now' })
          }
        />
        {!entryTime.isNow && (
          <EntryTimeFields
            entryTime={entryTime}
            isFuture={isFutureEntryTime(entryTime, getTimeContext(store))}
            onChange={setEntryTime}
            onLayout={() => scrollRef.current?.scrollToEnd()}
          />
        )}
      </View>
    </Screen>
  );
}
