import { screen } from '@testing-library/react-native';
import type { Counter } from '../src/domain/counter';
import type { LocalDay } from '../src/domain/localDay';
import { buildCounterFields, buildHistory } from './factories';
import { pressButton } from './interactions';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';

interface CounterApp extends RenderedApp {
  counterId: string;
}

interface CounterAppOptions extends RenderAppOptions {
  /** The counter's history; see `buildHistory`. */
  deltaByDay?: Record<LocalDay, number>;
}

/** The accessible names of the seven dots, oldest first. */
export function getDotNames(): string[] {
  return screen
    .getAllByHintText('Adds an entry')
    .map(dot => dot.props.accessibilityLabel as string);
}

/** Renders the whole app with one counter. */
export async function renderCounterApp(
  overrides: Partial<Counter> = {},
  { deltaByDay = {}, ...options }: CounterAppOptions = {},
): Promise<CounterApp> {
  const { counter, events } = buildHistory(
    { suffix: 'glasses', ...overrides },
    deltaByDay,
  );
  const app = await renderApp({ ...options, counters: [counter], events });
  return { ...app, counterId: counter.id };
}

/** Renders the whole app with one counter, and opens that counter's Detail. */
export async function renderDetail(
  overrides?: Partial<Counter>,
  options?: CounterAppOptions,
): Promise<CounterApp> {
  const app = await renderCounterApp(overrides, options);
  await pressButton(buildCounterFields(overrides).name);
  return app;
}
