import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import type { RowContentProps } from '../RowLayout';
import { useDialog } from './useDialog';

export interface MenuItem<Id> extends RowContentProps {
  id: Id;
  /** Set it on every item to make the menu a list of radio buttons. */
  isChecked?: boolean;
  hasProBadge?: boolean;
}

interface MenuOptions<Id> {
  title: string;
  message?: string;
  items: readonly MenuItem<Id>[];
}

/** Resolves after the sheet has hidden, with the chosen item's id or `undefined`. */
type ShowMenu = <Id extends string | number>(
  options: MenuOptions<Id>,
) => Promise<Id | undefined>;

export function useActionMenu(): ShowMenu {
  const showDialog = useDialog();
  return useCallback<ShowMenu>(
    ({ title, message, items }) => {
      Keyboard.dismiss();
      return showDialog({
        title,
        message,
        renderContent: close => (
          <RowGroup>
            {items.map(({ id, ...rowProps }) => (
              <Row key={id} {...rowProps} onPress={() => close(id)} />
            ))}
          </RowGroup>
        ),
      });
    },
    [showDialog],
  );
}
