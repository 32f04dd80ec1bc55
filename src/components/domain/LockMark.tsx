import { View } from 'react-native';
import { IconTile } from '../ui/Icon';

export const LockMark = () => (
  <View accessible role="img" aria-label="Locked">
    <IconTile name="lock-closed" tone="amber" size={28} />
  </View>
);
