// SLOT
import { Screen } from '../../components/ui/Screen';

export default function HabitScreen() {
  return <Screen title="Habit">{null}</Screen>;
}
