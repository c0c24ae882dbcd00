import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldErrorText } from '../../components/FieldErrorText';
import { FittedNumber } from '../../components/FittedNumber';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PressableScale } from '../../components/PressableScale';
import type { LocalTime } from '../../domain/localDay';
import { useServices } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';

interface Props {
  time: LocalTime;
  /** The next occurrence in words. */
  caption: string;
  /** Shown in place of `caption`. */
  error?: string;
  onChange: (time: LocalTime) => void;
}

/** The reminder's time in large figures. A press opens the platform's picker. */
export function TimePanel({
  time,
  caption,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const timeText = useFormatter().formatTime(time);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Panel style={styles.panel}>
      <PressableScale
        aria-label={t('reminders.editor.time')}
        aria-valuetext={timeText}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
        style={styles.button}
      >
        <View aria-hidden>
          <FittedNumber
            text={timeText}
            maxFontSize={64}
            color={isPickerOpen ? 'link' : 'text'}
            isCentered
          />
        </View>
        <View style={styles.editIcon}>
          <Icon icon={Pencil} size={16} color="textMuted" />
        </View>
      </PressableScale>
      <View style={styles.footer}>
        {error === undefined ? (
          <AppText variant="caption" color="textMuted" isCentered>
            {caption}
          </AppText>
        ) : (
          <FieldErrorText message={error} />
        )}
      </View>
      {isPickerOpen && (
        <View style={styles.picker}>
          <DateTimePicker
            mode="time"
            label={t('reminders.editor.time')}
            value={time}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  button: { paddingTop: SPACING.extraLarge, paddingHorizontal: SPACING.huge },
  editIcon: { position: 'absolute', top: SPACING.large, end: SPACING.large },
  picker: { paddingHorizontal: SPACING.small },
  footer: {
    alignItems: 'center',
    paddingHorizontal: SPACING.large,
    paddingBottom: SPACING.extraLarge,
  },
});
