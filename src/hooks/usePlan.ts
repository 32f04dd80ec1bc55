import { useNavigation } from '@react-navigation/native';
import { useStores } from '../contexts/stores';
import { allows, type Wish } from '../rules/limits';
import { selectPaid } from '../stores/subscription';
import { useSelect } from './useSelect';

export function usePlan() {
  const navigation = useNavigation();
  const paid = useSelect(useStores().subscription.entitlement, selectPaid);
  return {
    paid,
    allows: (wish: Wish) => allows(paid, wish),
    isLocked: (item: { premium: boolean }) => !allows(paid, { to: 'open', item }),
    /** Goes ahead if the plan allows it, and opens the paywall if not. */
    ifAllowed: (wish: Wish, goAhead: () => void) =>
      allows(paid, wish) ? goAhead() : navigation.navigate('Paywall'),
  };
}
