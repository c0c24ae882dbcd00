import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useWeekNet } from '../../hooks/useStatistics';
import { useFormatter } from '../../i18n/LocaleProvider';

interface Props {
  counterId: string;
}

/** Shows this week's net change and opens Statistics. */
export function StatisticsRow({ counterId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const navigation = useNavigation();
  const weekNet = useWeekNet(useCounterSummary(counterId));
  return (
    <RowGroup>
      <Row
        icon={ChartColumn}
        title={t('statistics.title')}
        value={
          weekNet === null
            ? undefined
            : t('statistics.thisWeek', { net: formatAmount(weekNet) })
        }
        hasChevron
        onPress={() => navigation.navigate('Statistics', { counterId })}
      />
    </RowGroup>
  );
}
