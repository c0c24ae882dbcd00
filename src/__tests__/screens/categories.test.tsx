import { screen, waitFor } from '@testing-library/react-native';
import { buildCategory, buildCounter } from '../../../test/factories';
import {
  advanceTimers,
  fillField,
  getButton,
  pressButton,
  runAccessibilityAction,
  selectOption,
} from '../../../test/interactions';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';

const health = buildCategory({ name: 'Health', sortOrder: 0 });
const fitness = buildCategory({ name: 'Fitness', sortOrder: 1 });

describe('the Categories screen', () => {
  async function openCategories(options?: RenderAppOptions) {
    const app = await renderApp({ categories: [health, fitness], ...options });
    await pressButton('Settings');
    await pressButton('Categories');
    return app;
  }

  function getListedNames() {
    return screen
      .queryAllByRole('button', { value: { text: /counters?$/ } })
      .map(row => row.props.accessibilityLabel as string);
  }

  async function addCategory(name: string) {
    await pressButton('New category');
    await fillField('Category name', name);
    await pressButton('Add');
  }

  it('has an empty state', async () => {
    await openCategories({ categories: [] });

    expect(screen.getByText('No categories yet')).toBeOnTheScreen();
  });

  it('counts the active counters of each category', async () => {
    await openCategories({
      counters: [
        buildCounter({ categoryId: health.id }),
        buildCounter({ categoryId: health.id, archived: true }),
      ],
    });

    expect(getButton('Health')).toHaveAccessibilityValue({ text: '1 counter' });
  });

  it('adds a category at the end', async () => {
    await openCategories();

    await addCategory('Books');

    await waitFor(() =>
      expect(getListedNames()).toEqual(['Health', 'Fitness', 'Books']),
    );
  });

  it.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
    [' health ', 'You already have a category with this name'],
  ])('refuses the name "%s" with "%s"', async (name, message) => {
    await openCategories();

    await addCategory(name);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getListedNames()).toEqual(['Health', 'Fitness']);
  });

  it('acts once on a double press of Add', async () => {
    const { database } = await openCategories({ categories: [] });
    database.writeDelay = 500;

    await addCategory('Books');
    await pressButton('Add');
    await advanceTimers(1500);

    expect(getListedNames()).toEqual(['Books']);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps the typed name when the write fails', async () => {
    const { database } = await openCategories();
    database.failWrite();

    await addCategory('Books');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Books');
  });

  it('renames a category', async () => {
    await openCategories();

    await pressButton('Health');
    await fillField('Category name', 'Body');
    await pressButton('Save');

    await waitFor(() => expect(getListedNames()).toEqual(['Body', 'Fitness']));
  });

  it.each([
    ['Delete', ['Fitness']],
    ['Cancel', ['Health', 'Fitness']],
  ])(
    'answers the delete question with %s and lists %j',
    async (answer, expectedNames) => {
      await openCategories();

      await pressButton('Delete Health');
      await pressButton(answer);
      await advanceTimers(1000);

      expect(getListedNames()).toEqual(expectedNames);
    },
  );

  it.each([
    ['Health', 'moveDown'],
    ['Fitness', 'moveUp'],
  ])('moves %s with the accessibility action %s', async (name, actionName) => {
    await openCategories();

    await runAccessibilityAction(getButton(name), actionName);

    expect(getListedNames()).toEqual(['Fitness', 'Health']);
  });
});

describe('the Category row of the counter editor', () => {
  async function openPicker() {
    await renderApp({ categories: [health, fitness] });
    await pressButton('Create a counter');
    await pressButton('Category');
  }

  async function expectSelection(text: string) {
    await waitFor(() =>
      expect(getButton('Category')).toHaveAccessibilityValue({ text }),
    );
  }

  it('selects an existing category', async () => {
    await openPicker();

    await selectOption('Fitness');

    await expectSelection('Fitness');
  });

  it('creates a category and selects it', async () => {
    await openPicker();

    await pressButton('New category');
    await fillField('Category name', 'Books');
    await pressButton('Add');

    await expectSelection('Books');
  });

  it('clears the selection with None', async () => {
    await openPicker();
    await selectOption('Fitness');
    await expectSelection('Fitness');

    await pressButton('Category');
    await selectOption('None');

    await expectSelection('None');
  });
});
