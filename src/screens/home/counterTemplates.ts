import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GlassWater from 'lucide-react-native/icons/glass-water';
import type { IconComponent } from '../../components/Icon';
import type { CounterFields } from '../../domain/counter';
import { COUNTER_COLORS } from '../../domain/counterColors';

export interface CounterTemplate {
  /** The key of its name, unit and summary under `home.templates`. */
  id: 'water' | 'pushUps' | 'coffee';
  icon: IconComponent;
  fields: Partial<CounterFields> & Pick<CounterFields, 'color'>;
}

/** One for each way to count: towards a goal, as a running total, and under a limit. */
export const COUNTER_TEMPLATES: CounterTemplate[] = [
  {
    id: 'water',
    icon: GlassWater,
    fields: {
      color: COUNTER_COLORS.blue,
      min: 0,
      autoResetPeriod: 'day',
      goal: { kind: 'atLeast', amount: 8, period: 'day' },
    },
  },
  {
    id: 'pushUps',
    icon: Dumbbell,
    fields: { color: COUNTER_COLORS.coral, min: 0, step: 10 },
  },
  {
    id: 'coffee',
    icon: Coffee,
    fields: {
      color: COUNTER_COLORS.amber,
      min: 0,
      autoResetPeriod: 'day',
      goal: { kind: 'atMost', amount: 2, period: 'day' },
    },
  },
];
