import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  type MenuItem,
  useActionMenu,
} from '../../components/dialog/useActionMenu';
import { useConfirm } from '../../components/dialog/useConfirm';
import { showToast } from '../../components/Toast';
import type { Counter } from '../../domain/counter';
import { useDeleteCounter } from '../../hooks/useDeleteCounter';
import { useRunAction } from '../../hooks/useRunAction';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { archiveCounter } from '../../state/archive';
import { editCounter } from '../../state/counters';
import { resetCounter } from '../../state/counting';
import { selectIsPro } from '../../state/selectors';

type MenuAction = 'lock' | 'unlock' | 'reset' | 'archive' | 'delete';

function useMenuItems({ locked }: Counter): MenuItem<MenuAction>[] {
  const { t } = useTranslation();
  const isPro = useAppState(selectIsPro);
  return [
    locked
      ? { id: 'unlock', icon: LockOpen, title: t('detail.lock.unlock') }
      : {
          id: 'lock',
          icon: Lock,
          title: t('detail.lock.lock'),
          subtitle: t('common.lockHint'),
        },
    {
      id: 'reset',
      icon: RotateCcw,
      title: t('detail.reset.action'),
      subtitle: locked ? t('detail.lock.unlockFirst') : t('detail.reset.hint'),
      isDisabled: locked,
    },
    {
      id: 'archive',
      icon: Archive,
      title: t('detail.archive.action'),
      subtitle: t('detail.archive.hint'),
      hasProBadge: !isPro,
    },
    { id: 'delete', icon: Trash, title: t('common.delete'), tone: 'danger' },
  ];
}

/** Returns a function that opens the counter's menu and runs the chosen action. */
export function useCounterMenu(counter: Counter): () => Promise<void> {
  const { t } = useTranslation();
  const { formatAmountWithUnit } = useFormatter();
  const items = useMenuItems(counter);
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const confirmAndDelete = useDeleteCounter();
  const { id, name } = counter;

  function setLocked(locked: boolean): Promise<boolean> {
    return runAction(store => editCounter(store, id, { locked }));
  }

  async function confirmAndReset(): Promise<void> {
    const value = formatAmountWithUnit(counter.startValue, counter.suffix);
    const isConfirmed = await confirm({
      title: t('detail.reset.title', { value }),
      message: t(
        counter.goal ? 'detail.reset.messageWithGoal' : 'detail.reset.message',
      ),
      confirmLabel: t('detail.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(store => resetCounter(store, id)))) {
      showToast({
        kind: 'success',
        message: t('detail.reset.done', { value }),
      });
    }
  }

  async function moveToArchive(): Promise<void> {
    if (await runAction(store => archiveCounter(store, id))) {
      showToast({
        kind: 'success',
        message: t('detail.archive.done', { name }),
      });
    }
  }

  const handlers: Record<MenuAction, () => Promise<unknown>> = {
    lock: () => setLocked(true),
    unlock: () => setLocked(false),
    reset: confirmAndReset,
    archive: moveToArchive,
    delete: () => confirmAndDelete(counter),
  };

  return async () => {
    const action = await showMenu({ title: name, items });
    if (action !== undefined) {
      await handlers[action]();
    }
  };
}
