import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { FREE_COUNTER_LIMIT } from '../../domain/entitlement';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { selectActiveCounterCount, selectIsPro } from '../../state/selectors';

/** The first block of Settings. */
export function ProStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const navigation = useNavigation();
  const isPro = useAppState(selectIsPro);
  const usedCount = Math.min(
    useAppState(selectActiveCounterCount),
    FREE_COUNTER_LIMIT,
  );
  const logo = <Logo size={44} />;

  return (
    <RowGroup>
      {isPro ? (
        <Row
          leading={logo}
          title={t('pro.active')}
          subtitle={t('pro.activeMessage')}
          isTitleBold
          hasLargePadding
        />
      ) : (
        <Row
          leading={logo}
          title={t('pro.upgrade')}
          subtitle={t('pro.freeCountersUsed', {
            used: formatAmount(usedCount),
            limit: formatAmount(FREE_COUNTER_LIMIT),
          })}
          isTitleBold
          hasLargePadding
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </RowGroup>
  );
}
