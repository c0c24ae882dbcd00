import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useAppState } from '../../hooks/useStateStore';
import { useWeekNet } from '../../hooks/useStatistics';
import { useFormatter } from '../../i18n/LocaleProvider';
import { selectIsPro } from '../../state/selectors';
import { StatisticsPreview } from './StatisticsPreview';

interface Props {
  counterId: string;
}

function StatisticsRow({ counterId }: Props): ReactElement {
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

/** Opens Statistics for a Pro user. A free user sees a locked preview that opens the Paywall. */
export function StatisticsLink({ counterId }: Props): ReactElement {
  const navigation = useNavigation();
  const isPro = useAppState(selectIsPro);
  const { counter } = useCounterSummary(counterId);
  return isPro ? (
    <StatisticsRow counterId={counterId} />
  ) : (
    <StatisticsPreview
      color={counter.color}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
