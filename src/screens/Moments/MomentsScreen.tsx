// SLOT
import { Screen } from '../../components/ui/Screen';

export default function MomentsScreen() {
  return <Screen title="Moments">{null}</Screen>;
}
