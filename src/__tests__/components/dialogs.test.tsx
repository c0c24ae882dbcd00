import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import {
  advanceTimers,
  fillField,
  pressButton,
} from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../../components/Button';
import { useActionMenu } from '../../components/dialog/useActionMenu';
import { useConfirm } from '../../components/dialog/useConfirm';
import { useDialog } from '../../components/dialog/useDialog';
import { useDialogAutoFocus } from '../../components/dialog/useDialogAutoFocus';
import { useDialogDiscardGuard } from '../../components/dialog/useDialogDiscardGuard';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';

const DELETE_QUESTION = { title: 'Delete it?', confirmLabel: 'Delete' };

function useDialogs() {
  return {
    confirm: useConfirm(),
    showMenu: useActionMenu(),
    showDialog: useDialog(),
  };
}

type OpenDialogs = (dialogs: ReturnType<typeof useDialogs>) => Promise<unknown>;

function Opener({ onPress }: { onPress: OpenDialogs }) {
  const dialogs = useDialogs();
  return <Button label="Open" onPress={() => void onPress(dialogs)} />;
}

function NoteForm() {
  const [text, setText] = useState('');
  useDialogDiscardGuard(text !== '');
  const inputRef = useDialogAutoFocus();
  return (
    <TextField
      ref={inputRef}
      label="Text"
      value={text}
      onChangeText={setText}
    />
  );
}

const openNoteSheet: OpenDialogs = ({ showDialog }) =>
  showDialog({ title: 'Note', renderContent: () => <NoteForm /> });

/** Runs `openDialogs`, and returns a mock that receives its result. */
async function renderDialogs(openDialogs: OpenDialogs) {
  const onResult = jest.fn();
  await renderComponent(
    <Opener onPress={dialogs => openDialogs(dialogs).then(onResult)} />,
  );
  await pressButton('Open');
  return onResult;
}

describe('a confirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s as %s', async (buttonName, expectedResult) => {
    const onResult = await renderDialogs(({ confirm }) =>
      confirm(DELETE_QUESTION),
    );

    await pressButton(buttonName);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
  });

  it('resolves only after it has left the screen', async () => {
    const onResult = await renderDialogs(async ({ confirm }) => {
      await confirm(DELETE_QUESTION);
      return screen.queryByText('Delete it?');
    });

    await pressButton('Delete');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(null));
  });

  it('confirms once when it is requested twice', async () => {
    const onResult = await renderDialogs(({ confirm }) =>
      Promise.all([confirm(DELETE_QUESTION), confirm(DELETE_QUESTION)]),
    );

    await pressButton('Delete');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith([true, false]));
  });

  it('can follow a menu', async () => {
    await renderDialogs(async ({ confirm, showMenu }) => {
      const id = await showMenu({
        title: 'Actions',
        items: [{ id: 'reset', title: 'Reset' }],
      });
      await confirm({ title: `Really ${id}?`, confirmLabel: 'Yes' });
    });

    await pressButton('Reset');

    expect(await screen.findByText('Really reset?')).toBeOnTheScreen();
  });
});

it('focuses the field of a sheet only after the sheet has appeared', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await renderDialogs(openNoteSheet);

  expect(focus).not.toHaveBeenCalled();
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

describe('a sheet with a discard guard', () => {
  it('closes without a question while nothing is typed', async () => {
    const onResult = await renderDialogs(openNoteSheet);

    await pressButton('Close');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(undefined));
  });

  it('keeps the typed text after Keep editing', async () => {
    await renderDialogs(openNoteSheet);
    await fillField('Text', 'Milk');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Milk');
  });

  it('asks before the back button discards typed text', async () => {
    await renderDialogs(openNoteSheet);
    await fillField('Text', 'Milk');

    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    await fireEvent(modal, 'requestClose');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes after Discard', async () => {
    const onResult = await renderDialogs(openNoteSheet);
    await fillField('Text', 'Milk');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(undefined));
  });
});

describe('a toast', () => {
  it('stays visible after the sheet below it closes', async () => {
    const onResult = await renderDialogs(openNoteSheet);
    await act(() => showToast({ kind: 'success', message: 'Saved' }));

    await pressButton('Close');
    await waitFor(() => expect(onResult).toHaveBeenCalled());

    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  });

  it('is hidden from screen readers after its timeout', async () => {
    await renderComponent(<></>);
    await act(() => showToast({ kind: 'info', message: 'Locked' }));

    await advanceTimers(3000);

    expect(screen.getByText('Locked', { hidden: true })).not.toBeVisible();
  });
});
