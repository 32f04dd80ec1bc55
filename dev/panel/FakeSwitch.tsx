import type { StoreApi } from 'zustand/vanilla';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { useSelect } from '../../src/hooks/useSelect';

interface Props<State> {
  title: string;
  state: StoreApi<State>;
  flag: keyof State;
}

/** Flips one flag in a stand-in's state. */
export function FakeSwitch<State>({ title, state, flag }: Props<State>) {
  const value = useSelect(state, (current) => Boolean(current[flag]));
  return (
    <SwitchRow
      title={title}
      value={value}
      onChange={(on) => state.setState((current) => ({ ...current, [flag]: on }))}
    />
  );
}
