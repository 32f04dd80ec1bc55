import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';

export function UnlockButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Unlock with Hodie Plus"
      icon="lock-open-outline"
      size="large"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
