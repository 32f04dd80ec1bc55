// SLOT
import { Screen } from '../../components/ui/Screen';

export default function SignInScreen() {
  return <Screen title="SignIn">{null}</Screen>;
}
