import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useAppState } from '../../hooks/useStateStore';
import { SPACING } from '../../theme/tokens';

interface Props {
  /** Null for All. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export function CategoryChips({ selectedId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useAppState(state => state.categories);
  const filters = [{ id: null, name: t('home.allCategories') }, ...categories];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {filters.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {categories.length === 0 && (
        <Chip
          icon={Plus}
          label={t('home.addCategory')}
          onPress={() => navigation.navigate('Categories')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.large },
});
