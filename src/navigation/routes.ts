import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CounterFields } from '../domain/counter';
import type { LocalDay } from '../domain/localDay';

export type Routes = {
  Home: undefined;
  /** Creates a counter, prefilled with `initialFields`, unless `counterId` is given. */
  CounterEditor: { counterId?: string; initialFields?: Partial<CounterFields> };
  CounterDetail: { counterId: string };
  AddEntry: { counterId: string; day?: LocalDay };
  FullScreenCounter: { counterId: string };
  /** Creates a reminder unless `reminderId` is given. */
  ReminderEditor: { counterId: string; reminderId?: string };
  Statistics: { counterId: string };
  Settings: undefined;
  Language: undefined;
  About: undefined;
  Categories: undefined;
  Archive: undefined;
  Export: undefined;
  Import: undefined;
  Paywall: { isAtCounterLimit: boolean } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends Routes {}
  }
}
