import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardFrame } from '../../components/counterCard/CardFrame';
import { CardStepButtons } from '../../components/counterCard/CardStepButtons';
import type { CounterFields } from '../../domain/counter';
import { useFormatter } from '../../i18n/LocaleProvider';

interface Props {
  fields: CounterFields;
  value: number;
}

/** The card that `fields` would give. It repeats the form, so screen readers skip it. */
export function CounterPreview({ fields, value }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const name = fields.name || t('editor.previewName');

  return (
    <View aria-hidden testID="counter-preview">
      <CardFrame
        counter={{ ...fields, name }}
        value={value}
        controls={<CardStepButtons counter={fields} value={value} />}
      >
        <AppText variant="caption" color="textMuted">
          {t('editor.stepCaption', {
            step: formatAmount(fields.step),
          })}
        </AppText>
      </CardFrame>
    </View>
  );
}
