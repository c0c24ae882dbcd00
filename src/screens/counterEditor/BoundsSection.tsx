import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { CollapsibleSection } from './CollapsibleSection';
import { FieldColumn, FieldRow } from './FieldRow';
import type { CounterForm } from './useCounterForm';
import type { FormLayout } from './useFormLayout';

interface Props {
  form: CounterForm;
  layout: FormLayout;
}

/** The minimum, the maximum and the lock. */
export function BoundsSection({ form, layout }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { min, max, locked } = form.fields;

  return (
    <CollapsibleSection
      sectionName="boundsSection"
      layout={layout}
      icon={SlidersHorizontal}
      title={t('editor.bounds.title')}
      summaries={[
        min !== null &&
          t('editor.bounds.minSummary', { amount: formatAmount(min) }),
        max !== null &&
          t('editor.bounds.maxSummary', { amount: formatAmount(max) }),
        locked && t('common.locked'),
      ]}
    >
      <View style={styles.fields}>
        <FieldRow hint={t('editor.bounds.hint')}>
          <FieldColumn minWidth={120}>
            <AmountField
              {...form.bindText('min')}
              ref={layout.registerView('min')}
              label={t('editor.bounds.min')}
              placeholder={t('common.none')}
            />
          </FieldColumn>
          <FieldColumn minWidth={120}>
            <AmountField
              {...form.bindText('max')}
              ref={layout.registerView('max')}
              label={t('editor.bounds.max')}
              placeholder={t('common.none')}
              hasSignToggle
            />
          </FieldColumn>
        </FieldRow>
      </View>
      <SwitchRow
        icon={Lock}
        title={t('editor.bounds.lock')}
        subtitle={t('common.lockHint')}
        isOn={locked}
        onChange={isOn => form.changeValues({ locked: isOn })}
      />
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.tiny },
});
