import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { CategoryListItem } from './CategoryListItem';
import { useCategoryOrder } from './useCategoryOrder';
import { useCategoryPrompts } from './useCategoryPrompts';

export function CategoriesScreen({
  navigation,
}: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const { categories, moveCategory } = useCategoryOrder();
  const { promptCreate, promptRename, promptDelete } = useCategoryPrompts();
  // A vertical pan leaves horizontal swipes to the back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-5, 5]), []);
  const isEmpty = categories.length === 0;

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
          data={categories}
          keyExtractor={({ id }) => id}
          panGesture={panGesture}
          onReorder={({ from, to }) => moveCategory(from, to)}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <CategoryListItem
              category={item}
              isFirst={index === 0}
              isLast={index === categories.length - 1}
              onRename={() => void promptRename(item)}
              onDelete={() => void promptDelete(item)}
              onMove={indexOffset => moveCategory(index, index + indexOffset)}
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
