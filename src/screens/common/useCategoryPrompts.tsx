import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/dialog/useConfirm';
import { useDialog } from '../../components/dialog/useDialog';
import type { Category } from '../../domain/category';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '../../state/categories';
import { CategoryNameForm } from './CategoryNameForm';

interface CategoryPrompts {
  /** Resolves with the new category, or `undefined` if the user cancelled. */
  promptCreate: () => Promise<Category | undefined>;
  promptRename: (category: Category) => Promise<void>;
  promptDelete: (category: Category) => Promise<void>;
}

/** After a failed write, the sheet stays open with the typed name. */
export function useCategoryPrompts(): CategoryPrompts {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const confirm = useConfirm();
  const { runAction } = useExclusiveAction();

  function promptCreate(): Promise<Category | undefined> {
    return showDialog<Category>({
      title: t('categories.create'),
      renderContent: close => (
        <CategoryNameForm
          onSubmit={name =>
            runAction(store => createCategory(store, name).then(close))
          }
        />
      ),
    });
  }

  function promptRename(category: Category): Promise<void> {
    return showDialog({
      title: t('categories.rename'),
      renderContent: close => (
        <CategoryNameForm
          category={category}
          onSubmit={name =>
            runAction(store =>
              renameCategory(store, category.id, name).then(close),
            )
          }
        />
      ),
    });
  }

  async function promptDelete({ id, name }: Category): Promise<void> {
    const isConfirmed = await confirm({
      title: t('categories.deleteTitle', { name }),
      message: t('categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(store => deleteCategory(store, id));
    }
  }

  return { promptCreate, promptRename, promptDelete };
}
