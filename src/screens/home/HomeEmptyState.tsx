import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { RowGroup } from '../../components/RowGroup';
import type { Category } from '../../domain/category';
import type { CounterFields } from '../../domain/counter';
import { SPACING } from '../../theme/tokens';
import { COUNTER_TEMPLATES } from './counterTemplates';
import { TemplateRow } from './TemplateRow';

interface Props {
  /** The category that has no counters, or null when there are none at all. */
  category: Category | null;
  onCreate: (fields?: Partial<CounterFields>) => void;
  bottomPadding: number;
}

export function HomeEmptyState({
  category,
  onCreate,
  bottomPadding,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {category ? (
          <EmptyState
            icon={Tag}
            title={t('home.emptyCategoryTitle', { name: category.name })}
            message={t('home.emptyCategoryMessage')}
          />
        ) : (
          <>
            <EmptyState
              illustration={<Logo size={88} />}
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
            <RowGroup label={t('home.templatesLabel')}>
              {COUNTER_TEMPLATES.map(template => (
                <TemplateRow
                  key={template.id}
                  template={template}
                  onPress={onCreate}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollView>
      <Button
        label={t('home.createCounter')}
        onPress={onCreate}
        style={[styles.button, { marginBottom: bottomPadding }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.large,
    paddingBottom: SPACING.tiny,
  },
  button: { marginHorizontal: SPACING.large, marginTop: SPACING.small },
});
