import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { CounterFields } from '../../domain/counter';
import { createDefaultFields } from '../../domain/defaultCounterFields';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useAppState, useStateStore } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveSummaries } from '../../state/selectors';
import { SPACING } from '../../theme/tokens';
import { BoundsSection } from './BoundsSection';
import { CategoryPicker } from './CategoryPicker';
import { ColorPicker } from './ColorPicker';
import { CounterPreview } from './CounterPreview';
import { GoalSection } from './GoalSection';
import { useCounterForm } from './useCounterForm';
import { useFormLayout } from './useFormLayout';
import { useSaveCounter } from './useSaveCounter';
import { ValueFields } from './ValueFields';

export function CounterEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'CounterEditor'>): ReactElement {
  const { t } = useTranslation();
  const store = useStateStore();
  const { counterId } = params;
  const isNew = counterId === undefined;
  const counter = useAppState(state =>
    isNew ? undefined : state.summaries.get(counterId)?.counter,
  );
  const [initialFields] = useState((): CounterFields => {
    const usedColors = selectActiveSummaries(store.getState()).map(
      summary => summary.counter.color,
    );
    return (
      counter ?? { ...createDefaultFields(usedColors), ...params.initialFields }
    );
  });
  const form = useCounterForm(initialFields, counter);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const layout = useFormLayout(scrollRef, contentRef);
  const saveCounter = useSaveCounter(form, counterId);
  useCloseWhenRemoved(counterId);

  function submitForm(): void {
    if (Object.keys(form.errors).length === 0) {
      void saveCounter();
    } else {
      form.showAllErrors();
      layout.revealErrors(form.errors);
    }
  }

  return (
    <Screen
      title={t(isNew ? 'editor.createTitle' : 'editor.editTitle')}
      closeLabel={t('common.cancel')}
      onClose={() => navigation.goBack()}
      scrollRef={scrollRef}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.form}>
        <CounterPreview fields={form.fields} value={form.displayedValue} />
        <TextField
          {...form.bindText('name')}
          ref={layout.registerView('name')}
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoFocus={initialFields.name === ''}
          enterKeyHint="done"
        />
        <ColorPicker
          selectedColor={form.values.color}
          initialColor={initialFields.color}
          onChange={color => form.changeValues({ color })}
        />
        <ValueFields form={form} layout={layout} />
        <RowGroup style={styles.options}>
          <CategoryPicker
            categoryId={form.values.categoryId}
            onChange={categoryId => form.changeValues({ categoryId })}
          />
          <GoalSection form={form} layout={layout} />
          <BoundsSection form={form} layout={layout} />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.medium },
  options: { marginTop: SPACING.tiny },
});
