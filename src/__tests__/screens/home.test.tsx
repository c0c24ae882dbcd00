import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import {
  buildCategory,
  buildCounter,
  buildCounters,
} from '../../../test/factories';
import { getCardNames, swipeCard } from '../../../test/home';
import {
  advanceTimers,
  fillField,
  findButton,
  getButton,
  pressButton,
  pressDialogButton,
  runAccessibilityAction,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createRenderRecorder } from '../../../test/renderRecorder';
import { createTestStore } from '../../../test/testStore';
import { deleteCategory } from '../../state/categories';

const health = buildCategory({ name: 'Health' });
const travel = buildCategory({ name: 'Travel', sortOrder: 1 });

function renderHome() {
  return renderApp({
    categories: [health, travel],
    counters: [
      buildCounter({ name: 'Water', sortOrder: 0, categoryId: health.id }),
      buildCounter({ name: 'Scarf', sortOrder: 1 }),
      buildCounter({ name: 'Sleep', sortOrder: 2, categoryId: health.id }),
      buildCounter({ name: 'Books', sortOrder: 3, archived: true }),
    ],
  });
}

describe('the category filter', () => {
  it('lists every counter that is not archived under All', async () => {
    await renderHome();

    expect(getCardNames()).toEqual(['Water', 'Scarf', 'Sleep']);
  });

  it('lists only the counters of the selected category', async () => {
    await renderHome();

    await selectOption('Health');

    expect(getCardNames()).toEqual(['Water', 'Sleep']);
  });

  it('has its own empty state for a category with no counters', async () => {
    await renderHome();

    await selectOption('Travel');

    expect(screen.getByText('Nothing in Travel yet')).toBeOnTheScreen();
  });

  it('returns to All when the selected category is deleted', async () => {
    const { store } = await renderHome();
    await selectOption('Health');

    await act(() => deleteCategory(store, health.id));

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(getCardNames()).toEqual(['Water', 'Scarf', 'Sleep']);
  });

  it('creates a counter in the selected category', async () => {
    await renderHome();
    await selectOption('Health');

    await pressButton('New counter');
    await fillField('Name', 'Fruit');
    await pressButton('Save');

    expect(getCardNames()).toEqual(['Water', 'Sleep', 'Fruit']);
  });

  it('returns to All to show a counter created outside the selected category', async () => {
    await renderHome();
    await selectOption('Health');

    await pressButton('New counter');
    await fillField('Name', 'Flights');
    await pressButton('Category');
    await selectOption('Travel');
    await screen.findByRole('button', {
      name: 'Category',
      value: { text: 'Travel' },
    });
    await pressButton('Save');

    expect(getCardNames()).toEqual(['Water', 'Scarf', 'Sleep', 'Flights']);
  });
});

describe('reordering', () => {
  it('keeps a move after a relaunch', async () => {
    const { relaunch } = await renderHome();

    await runAccessibilityAction(getButton('Water'), 'moveDown');
    await relaunch();

    expect(getCardNames()).toEqual(['Scarf', 'Water', 'Sleep']);
  });

  it('keeps the index of a counter that the filter hides', async () => {
    await renderHome();
    await selectOption('Health');

    await runAccessibilityAction(getButton('Sleep'), 'moveUp');
    await selectOption('All');

    expect(getCardNames()).toEqual(['Sleep', 'Scarf', 'Water']);
  });

  it('shows a move during its write', async () => {
    const { database } = await renderHome();
    database.writeDelay = 200;

    await runAccessibilityAction(getButton('Water'), 'moveDown');
    const namesDuringWrite = getCardNames();
    await advanceTimers(200);

    expect(namesDuringWrite).toEqual(['Scarf', 'Water', 'Sleep']);
  });

  it('reverts a move when its write fails', async () => {
    const { database } = await renderHome();
    database.writeDelay = 200;
    database.failWrite();

    await runAccessibilityAction(getButton('Water'), 'moveDown');

    await screen.findByText(/^Couldn’t save/);
    expect(getCardNames()).toEqual(['Water', 'Scarf', 'Sleep']);
  });

  it.each([
    ['Water', ['Move down', 'Delete']],
    ['Scarf', ['Move up', 'Move down', 'Delete']],
    ['Sleep', ['Move up', 'Delete']],
  ])('gives %s the accessibility actions %j', async (name, expectedLabels) => {
    await renderHome();

    expect(getButton(name).props.accessibilityActions).toMatchObject(
      expectedLabels.map(label => ({ label })),
    );
  });
});

describe('deleting', () => {
  it('is an accessibility action that asks first', async () => {
    await renderHome();

    await runAccessibilityAction(getButton('Scarf'), 'delete');
    await pressDialogButton('Delete');

    expect(getCardNames()).toEqual(['Water', 'Sleep']);
  });

  it('acts once when Delete is pressed twice', async () => {
    const { database } = await renderHome();
    await swipeCard('Water');
    const deleteButton = await findButton('Delete');

    await fireEvent.press(deleteButton);
    await fireEvent.press(deleteButton);

    await waitFor(() => expect(getCardNames()).toEqual(['Scarf', 'Sleep']));
    expect(
      database.statements.filter(sql => sql.startsWith('DELETE FROM counters')),
    ).toHaveLength(1);
  });

  it('keeps the counter when the write fails', async () => {
    const { database } = await renderHome();
    database.failWrite();

    await swipeCard('Water');
    await pressDialogButton('Delete');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Water', 'Scarf', 'Sleep']);
  });
});

describe('with 500 counters', () => {
  async function renderProfiledApp() {
    const water = buildCounter({ sortOrder: -1 });
    const { store, clock } = await createTestStore({
      counters: [water, ...buildCounters(499)],
      isPro: true,
    });
    const recorder = createRenderRecorder();
    await render(
      <Profiler id="App" onRender={recorder.recordCommit}>
        <App store={store} />
      </Profiler>,
    );
    await advanceTimers(1000);
    return { recorder, clock, counterId: water.id };
  }

  it('re-renders only the tapped counter’s components after a tap on Home', async () => {
    const { recorder, counterId } = await renderProfiledApp();

    recorder.startRecording();
    await pressButton('Increase Water');

    expect([...recorder.ownerIds]).toEqual([counterId]);
  });

  it('re-renders only the tapped counter’s components after a tap on Detail', async () => {
    const { recorder, counterId } = await renderProfiledApp();
    await pressButton('Water');
    await advanceTimers(1000);

    recorder.startRecording();
    await pressButton('Increase Water');

    expect([...recorder.ownerIds]).toEqual([counterId]);
  });

  it('re-renders other cards too when the day changes', async () => {
    const { recorder, clock } = await renderProfiledApp();

    recorder.startRecording();
    clock.advanceDays(1);
    await advanceTimers(60_000);

    expect(recorder.ownerIds.size).toBeGreaterThan(5);
  });
});
