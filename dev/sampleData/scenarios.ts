import { DEMO_DATA } from './demo';
import { EXTREMES_DATA } from './extremes';
import type { SampleData } from './SampleData';

export const SCENARIOS = {
  empty: { categoryNames: [], counters: [] },
  demo: DEMO_DATA,
  extremes: EXTREMES_DATA,
} satisfies Record<string, SampleData>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
