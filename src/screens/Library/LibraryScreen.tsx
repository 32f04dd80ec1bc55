// SLOT
import { Screen } from '../../components/ui/Screen';

export default function LibraryScreen() {
  return <Screen title="Library">{null}</Screen>;
}
