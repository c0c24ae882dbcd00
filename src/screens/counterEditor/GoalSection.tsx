import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GOAL_KINDS } from '../../domain/goal';
import { PERIODS } from '../../domain/period';
import { useCounterText } from '../../hooks/useCounterText';
import { SPACING } from '../../theme/tokens';
import { CollapsibleSection } from './CollapsibleSection';
import { FormHint } from './FormHint';
import type { CounterForm } from './useCounterForm';
import type { FormLayout } from './useFormLayout';

const GOAL_KIND_OPTIONS = ['none', ...GOAL_KINDS] as const;
const AUTO_RESET_OPTIONS = ['none', ...PERIODS] as const;

interface Props {
  form: CounterForm;
  layout: FormLayout;
}

/** The goal and the start-over period. */
export function GoalSection({ form, layout }: Props): ReactElement {
  const { t } = useTranslation();
  const { describeGoal } = useCounterText();
  const { goalKind, goalPeriod, autoResetPeriod } = form.values;
  const { goal, suffix } = form.fields;

  return (
    <CollapsibleSection
      sectionName="goalSection"
      layout={layout}
      icon={Target}
      title={t('editor.goal.title')}
      value={goal === null ? t('common.none') : undefined}
      summaries={[
        goal !== null && !form.errors.goal && describeGoal(goal, suffix),
        autoResetPeriod !== 'none' &&
          t(`editor.startOver.summaries.${autoResetPeriod}`),
      ]}
    >
      <View style={styles.group}>
        <SegmentedControl
          label={t('editor.goal.kind')}
          options={GOAL_KIND_OPTIONS.map(value => ({
            value,
            label: t(`editor.goal.kinds.${value}`),
          }))}
          value={goalKind}
          onChange={kind => form.changeValues({ goalKind: kind })}
        />
        {goalKind !== 'none' && (
          <>
            <AmountField
              {...form.bindText('goal')}
              ref={layout.registerView('goal')}
              label={t('editor.goal.amount')}
              unit={suffix}
            />
            <SegmentedControl
              label={t('editor.goal.period')}
              options={PERIODS.map(value => ({
                value,
                label: t(`editor.goal.periods.${value}`),
              }))}
              value={goalPeriod}
              onChange={period => form.changeValues({ goalPeriod: period })}
            />
          </>
        )}
        <FormHint>{t(`editor.goal.hints.${goalKind}`)}</FormHint>
      </View>
      <View style={styles.group}>
        <SectionLabel style={styles.label}>
          {t('editor.startOver.title')}
        </SectionLabel>
        <SegmentedControl
          label={t('editor.startOver.title')}
          options={AUTO_RESET_OPTIONS.map(value => ({
            value,
            label: t(`editor.startOver.periods.${value}`),
          }))}
          value={autoResetPeriod}
          onChange={period => form.changeValues({ autoResetPeriod: period })}
        />
        <FormHint>{t(`editor.startOver.hints.${autoResetPeriod}`)}</FormHint>
      </View>
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingBottom: SPACING.large,
  },
  label: { paddingBottom: 0 },
});
