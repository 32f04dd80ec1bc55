import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/tokens';

const TILES = [
  { label: 'Breathe', icon: 'leaf-outline', screen: 'Breathe' },
  { label: 'Journal', icon: 'create-outline', screen: 'NewEntry' },
  { label: 'Exercise', icon: 'compass-outline', screen: 'Exercises' },
  { label: 'Chat', icon: 'chatbubble-outline', screen: 'Chat' },
] as const;

export function QuickTiles() {
  const navigation = useNavigation();
  const twoByTwo = useLargeText();
  return (
    <Row wrap>
      {TILES.map(({ label, icon, screen }) => (
        <Card
          key={label}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, twoByTwo && styles.half]}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text variant="label">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    borderRadius: space.card,
  },
  half: { flexBasis: '40%' },
});
