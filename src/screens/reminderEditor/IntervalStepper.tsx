import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '../../domain/reminder';

interface Props {
  intervalDays: number;
  onChange: (intervalDays: number) => void;
}

export function IntervalStepper({
  intervalDays,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();

  function changeInterval(count: number): void {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(
      t('reminders.interval', { count }),
    );
  }

  return (
    <Row
      icon={Repeat}
      title={t('reminders.interval', { count: intervalDays })}
      trailing={
        <>
          <IconButton
            icon={Minus}
            color="link"
            label={t('reminders.editor.decreaseInterval')}
            isDisabled={intervalDays <= MIN_INTERVAL_DAYS}
            onPress={() => changeInterval(intervalDays - 1)}
          />
          <IconButton
            icon={Plus}
            color="link"
            label={t('reminders.editor.increaseInterval')}
            isDisabled={intervalDays >= MAX_INTERVAL_DAYS}
            onPress={() => changeInterval(intervalDays + 1)}
          />
        </>
      }
    />
  );
}
