import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import type { CounterFields } from '../../domain/counter';
import { useCounterScheme } from '../../theme/ThemeProvider';
import type { CounterTemplate } from './counterTemplates';

interface Props {
  template: CounterTemplate;
  /** Receives the template's fields, with its name and unit in the app's language. */
  onPress: (fields: Partial<CounterFields>) => void;
}

export function TemplateRow({
  template: { id, icon, fields },
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const scheme = useCounterScheme(fields.color);
  const name = t(`home.templates.${id}.name`);
  const suffix = t(`home.templates.${id}.unit`);

  return (
    <Row
      leading={
        <IconTile
          icon={icon}
          size={40}
          color={scheme.onTint}
          backgroundColor={scheme.tint}
        />
      }
      title={name}
      subtitle={t(`home.templates.${id}.summary`)}
      accessibleName={t('home.startWith', { name })}
      hasChevron
      onPress={() => onPress({ ...fields, name, suffix })}
    />
  );
}
