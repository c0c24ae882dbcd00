import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { CountEvent } from '../../domain/countEvent';
import type { DeleteEntry } from '../../hooks/useDeleteEntry';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useEventText } from './useEventText';

const ICON_SIZE = 16;

interface Props {
  event: CountEvent;
  /** The rows of one day share a panel, whose corners the first and last round. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isLocked: boolean;
  onDelete: DeleteEntry;
}

/** Pressing the user's own event asks to delete it. An automatic event is static text. */
export const HistoryRow = memo(function HistoryRow({
  event,
  isFirstOfDay,
  isLastOfDay,
  isLocked,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useEventText(event);
  const isAutomatic = event.origin !== 'user';
  const rowStyle = [
    styles.row,
    { backgroundColor: colors.surface, borderColor: colors.border },
    isFirstOfDay ? styles.firstRow : styles.dividedRow,
    isLastOfDay && styles.lastRow,
  ];
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isAutomatic ? 'textMuted' : 'text'} isTabular>
            {text.title}
          </AppText>
          {text.subtitle !== null && (
            <AppText variant="caption" color="textMuted">
              {text.subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.amounts}>
          {text.delta !== null && (
            <AppText variant="bodyStrong" isTabular>
              {text.delta}
            </AppText>
          )}
          <View style={styles.value}>
            <AppText variant="callout" color="textMuted" isTabular>
              {text.value}
            </AppText>
          </View>
        </View>
      </View>
      <View style={styles.icon}>
        {!isAutomatic && (
          <Icon
            icon={isLocked ? Lock : Trash}
            size={ICON_SIZE}
            strokeWidth={1.8}
            color="textMuted"
          />
        )}
      </View>
    </>
  );

  if (isAutomatic) {
    return (
      <View accessible aria-label={text.accessibleName} style={rowStyle}>
        {content}
      </View>
    );
  }
  const requestDeletion = (): void => void onDelete(event, text.description);
  return (
    <Pressable
      role="button"
      aria-label={text.accessibleName}
      accessibilityActions={[
        { name: 'delete', label: t('statistics.history.delete') },
      ]}
      onAccessibilityAction={requestDeletion}
      onPress={requestDeletion}
      style={({ pressed }) => [
        rowStyle,
        pressed && { backgroundColor: colors.surfaceRaised },
      ]}
    >
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.large,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  firstRow: {
    borderTopStartRadius: RADII.panel,
    borderTopEndRadius: RADII.panel,
  },
  dividedRow: { borderTopWidth: 1 },
  lastRow: {
    borderBottomStartRadius: RADII.panel,
    borderBottomEndRadius: RADII.panel,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.medium,
  },
  titles: { maxWidth: '100%' },
  amounts: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.medium,
  },
  icon: { width: ICON_SIZE },
  value: { minWidth: 52, alignItems: 'flex-end' },
});
