import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useReorderListProps } from '../../components/useReorderListProps';
import type { Category } from '../../domain/category';
import { useReorder } from '../../hooks/useReorder';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { reorderCategories } from '../../state/categories';
import type { StateStore } from '../../state/StateStore';
import { SPACING } from '../../theme/tokens';
import { useCategoryPrompts } from '../common/useCategoryPrompts';
import { CategoryListItem } from './CategoryListItem';

const DRAG_ACTIVATION_OFFSET = 5;

function saveOrder(store: StateStore, categories: Category[]): Promise<void> {
  const orderedIds = categories.map(({ id }) => id);
  return reorderCategories(store, orderedIds);
}

export function CategoriesScreen({
  navigation,
}: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const storedCategories = useAppState(state => state.categories);
  const { orderedItems, moveItem } = useReorder(storedCategories, saveOrder);
  const { promptCreate, promptRename, promptDelete } = useCategoryPrompts();
  const reorderListProps = useReorderListProps(DRAG_ACTIVATION_OFFSET);
  const isEmpty = orderedItems.length === 0;

  return (
    <Screen
      title={t('categories.title')}
      onBack={() => navigation.goBack()}
      isScrollable={isEmpty}
      footer={
        <Button
          icon={Plus}
          label={t('categories.create')}
          onPress={() => void promptCreate()}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={Tags}
          title={t('categories.emptyTitle')}
          message={t('categories.emptyMessage')}
        />
      ) : (
        <ReorderableList
          {...reorderListProps}
          data={orderedItems}
          keyExtractor={({ id }) => id}
          onReorder={({ from, to }) => moveItem(from, to)}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <CategoryListItem
              category={item}
              isFirst={index === 0}
              isLast={index === orderedItems.length - 1}
              onRename={() => void promptRename(item)}
              onDelete={() => void promptDelete(item)}
              onMove={indexOffset => moveItem(index, index + indexOffset)}
            />
          )}
          ListFooterComponent={
            <AppText variant="caption" color="textMuted" style={styles.hint}>
              {t('categories.hint')}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.tiny },
  hint: { padding: SPACING.tiny },
});
