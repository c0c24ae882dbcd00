import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/LocaleProvider';
import { SPACING } from '../theme/tokens';
import { ForwardIcon } from './directionalIcons';
import { Icon } from './Icon';
import { ProBadge } from './ProBadge';
import { type RowContentProps, RowLayout } from './RowLayout';
import { Spinner } from './Spinner';

interface Props
  extends
    RowContentProps,
    Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  onPress?: () => void;
  /** The accessible name, where it differs from `title`. */
  accessibleName?: string;
  hasChevron?: boolean;
  hasProBadge?: boolean;
  /** When defined, the row is a radio button with a check mark. */
  isChecked?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** A separate control at the end, such as a `Switch` or an `IconButton`. */
  trailing?: ReactNode;
}

export function Row({
  onPress,
  accessibleName,
  hasChevron = false,
  hasProBadge = false,
  isChecked,
  isLoading = false,
  trailing,
  accessibilityActions,
  onAccessibilityAction,
  ...content
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const badge = hasProBadge ? t('common.proBadge') : undefined;
  const details = [content.subtitle, content.value, badge].filter(
    detail => detail !== undefined,
  );
  const pressableProps: PressableProps | undefined = onPress && {
    role: isChecked === undefined ? 'button' : 'radio',
    'aria-label': accessibleName ?? content.title,
    'aria-valuetext': details.length > 0 ? formatList(details) : undefined,
    'aria-checked': isChecked,
    'aria-busy': isLoading,
    accessibilityActions,
    onAccessibilityAction,
    onPress: () => {
      if (!isLoading) {
        onPress();
      }
    },
  };

  const row = (
    <RowLayout {...content} pressableProps={pressableProps}>
      {hasProBadge && <ProBadge />}
      {isLoading && <Spinner color="textMuted" />}
      {isChecked && <Icon icon={Check} color="link" strokeWidth={2.5} />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ForwardIcon} size={18} color="textMuted" />
        </View>
      )}
    </RowLayout>
  );

  if (!trailing) {
    return row;
  }
  return (
    <View style={styles.container}>
      <View style={styles.fill}>{row}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.tiny,
  },
  fill: { flex: 1 },
  chevron: { marginStart: -SPACING.small },
});
