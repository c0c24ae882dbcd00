import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialogAutoFocus } from '../../components/dialog/useDialogAutoFocus';
import { useDialogDiscardGuard } from '../../components/dialog/useDialogDiscardGuard';
import { TextField } from '../../components/TextField';
import type { Category } from '../../domain/category';
import {
  type CategoryNameError,
  findCategoryNameError,
} from '../../domain/categoryName';
import { useAppState } from '../../hooks/useStateStore';

interface Props {
  /** The category to rename. Omit it to name a new one. */
  category?: Category;
  /** Receives a valid name, and resolves to whether it was saved. */
  onSubmit: (name: string) => Promise<boolean>;
}

export function CategoryNameForm({ category, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const categories = useAppState(state => state.categories);
  const initialName = category?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<CategoryNameError | null>(null);
  // Stays true after a save, because the form is pressable while its sheet hides.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useDialogAutoFocus();
  useDialogDiscardGuard(name.trim() !== initialName && !isSubmitted);

  async function submitName(): Promise<void> {
    if (isSubmitted) {
      return;
    }
    const nameError = findCategoryNameError(name, categories, category?.id);
    setError(nameError);
    if (nameError === null) {
      setIsSubmitted(true);
      setIsSubmitted(await onSubmit(name));
    }
  }

  const errorMessage =
    error === 'duplicateName'
      ? t('categories.duplicateName')
      : error && t(`errors.field.${error}`);

  return (
    <>
      <TextField
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        value={name}
        error={errorMessage}
        ref={inputRef}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={text => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={() => void submitName()}
      />
      <Button
        label={t(category ? 'common.save' : 'common.add')}
        onPress={() => void submitName()}
      />
    </>
  );
}
