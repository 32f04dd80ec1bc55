// SLOT
import { Screen } from '../../components/ui/Screen';

export default function PassageScreen() {
  return <Screen title="Passage">{null}</Screen>;
}
