// SLOT
import { Screen } from '../../components/ui/Screen';

export default function DataScreen() {
  return <Screen title="Data">{null}</Screen>;
}
