import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { LockMark } from '../../components/domain/LockMark';
import { ScenePoster } from '../../components/domain/ScenePoster';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import type { Scene } from '../../data/scenes';
import { space } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { INK, shade } from './shade';

interface Props {
  scene: Scene;
  locked: boolean;
  onPress(): void;
}

export function SceneCard({ scene, locked, onPress }: Props) {
  return (
    <Card flush onPress={onPress} style={styles.card}>
      <ScenePoster scene={scene} />
      <LinearGradient
        colors={[shade(0), shade(0.55), shade(0.75)]}
        locations={[0, 0.45, 1]}
        style={styles.words}
      >
        <Text variant="reading" numberOfLines={3} style={styles.title}>
          {scene.title}
        </Text>
        {!!scene.description && (
          <Text variant="small" numberOfLines={2} style={styles.description}>
            {scene.description}
          </Text>
        )}
      </LinearGradient>
      {locked && (
        <View style={styles.lock}>
          <LockMark />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 3 / 4, justifyContent: 'flex-end', borderWidth: 0 },
  words: { padding: space.md, paddingTop: space.section, paddingRight: space.sm },
  title: { color: INK, fontFamily: fonts.serifBold },
  description: { color: INK },
  lock: { position: 'absolute', top: space.md, left: space.md },
});
