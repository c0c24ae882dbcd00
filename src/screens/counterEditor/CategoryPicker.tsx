import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionMenu } from '../../components/dialog/useActionMenu';
import { Row } from '../../components/Row';
import { useAppState } from '../../hooks/useStateStore';
import { useCategoryPrompts } from '../common/useCategoryPrompts';

/** Menu item ids. They are numbers, so no category id equals them. */
const NO_CATEGORY_ITEM = 0;
const NEW_CATEGORY_ITEM = 1;

interface Props {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** A row that opens a sheet to choose a category or create one. */
export function CategoryPicker({ categoryId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const categories = useAppState(state => state.categories);
  const showMenu = useActionMenu();
  const { promptCreate } = useCategoryPrompts();
  const selectedCategory = categories.find(({ id }) => id === categoryId);

  async function chooseCategory(): Promise<void> {
    const itemId = await showMenu<string | number>({
      title: t('categories.category'),
      items: [
        {
          id: NO_CATEGORY_ITEM,
          title: t('common.none'),
          isChecked: selectedCategory === undefined,
        },
        ...categories.map(({ id, name }) => ({
          id,
          title: name,
          isChecked: id === categoryId,
        })),
        {
          id: NEW_CATEGORY_ITEM,
          title: t('categories.create'),
          icon: Plus,
          tone: 'link',
        },
      ],
    });
    if (typeof itemId === 'string') {
      onChange(itemId);
    } else if (itemId === NO_CATEGORY_ITEM) {
      onChange(null);
    } else if (itemId === NEW_CATEGORY_ITEM) {
      const category = await promptCreate();
      onChange(category?.id ?? categoryId);
    }
  }

  return (
    <Row
      icon={Tag}
      title={t('categories.category')}
      value={selectedCategory?.name ?? t('common.none')}
      hasChevron
      onPress={() => void chooseCategory()}
    />
  );
}
