// SLOT
import { Screen } from '../../components/ui/Screen';

export default function FeedbackScreen() {
  return <Screen title="Feedback">{null}</Screen>;
}
