// SLOT
import { Screen } from '../../components/ui/Screen';

export default function ExercisesScreen() {
  return <Screen title="Exercises">{null}</Screen>;
}
