import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import type { Category } from '../../domain/category';
import { useHaptics } from '../../hooks/useHaptics';
import { useMoveActions } from '../../hooks/useMoveActions';
import { useAppState } from '../../hooks/useStateStore';
import { selectActiveSummaries } from '../../state/selectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface Props {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onRename: () => void;
  onDelete: () => void;
  /** `indexOffset` is -1 for up and 1 for down. */
  onMove: (indexOffset: number) => void;
}

export function CategoryListItem({
  category: { id, name },
  isFirst,
  isLast,
  onRename,
  onDelete,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const playHaptic = useHaptics();
  const counterCount = useAppState(
    state =>
      selectActiveSummaries(state).filter(
        ({ counter }) => counter.categoryId === id,
      ).length,
  );
  const moveActions = useMoveActions(isFirst, isLast);

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Row
          title={name}
          subtitle={
            counterCount > 0
              ? t('common.counterCount', { count: counterCount })
              : t('categories.noCounters')
          }
          onPress={onRename}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
        />
      </View>
      <IconButton
        icon={Trash}
        iconSize={20}
        color="textMuted"
        label={t('common.deleteItem', { name })}
        onPress={onDelete}
      />
      {/* Screen readers use the row's move actions. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${name}`}
        onPressIn={() => {
          playHaptic('tick');
          startDrag();
        }}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textMuted" />
      </Pressable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.small,
    padding: 0,
    overflow: 'hidden',
  },
  row: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
