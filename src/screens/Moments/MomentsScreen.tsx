import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { useLargeText } from '../../hooks/useLargeText';
import { usePlan } from '../../hooks/usePlan';
import { useScenes } from '../../hooks/useScenes';
import { space } from '../../theme/tokens';
import { SceneCard } from './SceneCard';

export function MomentsScreen() {
  const { navigate } = useNavigation();
  const scenes = useScenes();
  const plan = usePlan();
  const width = useLargeText() ? '100%' : '50%';
  return (
    <Screen title="Moments" subtitle="Rest here a while, or fall asleep.">
      <View style={styles.grid}>
        {scenes.map((scene) => (
          <View key={scene.id} style={[styles.cell, { width }]}>
            <SceneCard
              scene={scene}
              locked={plan.isLocked(scene)}
              onPress={() =>
                plan.ifAllowed({ to: 'open', item: scene }, () =>
                  navigate('Scene', { id: scene.id }),
                )
              }
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
