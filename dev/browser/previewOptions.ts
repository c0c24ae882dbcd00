import { SCENARIO_NAMES, type ScenarioName } from '../sampleData/scenarios';
import type { DevActionId } from './previewActions';

/** The preview's query parameters. A flag is `1` or `0`; a list is comma-separated. */
export interface PreviewOptions {
  /** Sample data in a temporary database. The saved data stays as it is. */
  scenario?: ScenarioName;
  /** The fake store reports Pro as owned. */
  pro?: boolean;
  /** Turns on the pure-black setting in a scenario. */
  pureBlack?: boolean;
  /** Stops the clock at this ISO 8601 time, in UTC. */
  now?: string;
  /** Dev actions that run before the app starts. */
  actions?: DevActionId[];
  /** False gives the app the whole window at any width. */
  panel?: boolean;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const scenarioText = parameters.get('scenario');
  const scenario = SCENARIO_NAMES.find(name => name === scenarioText);
  if (scenarioText !== null && scenario === undefined) {
    throw new Error(
      `scenario is "${scenarioText}"; expected one of ${SCENARIO_NAMES.join(', ')}`,
    );
  }
  return {
    scenario,
    pro: parameters.get('pro') === '1',
    pureBlack: parameters.get('pureBlack') === '1',
    now: parameters.get('now') ?? undefined,
    actions: parameters.get('actions')?.split(',').filter(Boolean) as
      DevActionId[] | undefined,
    panel: parameters.get('panel') !== '0',
  };
}

export function formatPreviewOptions(options: PreviewOptions): string {
  const entries = Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      String(typeof value === 'boolean' ? Number(value) : value),
    ]);
  return new URLSearchParams(entries).toString();
}
