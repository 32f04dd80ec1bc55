import { useIsFocused } from '@react-navigation/native';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { ScenePoster } from '../../components/domain/ScenePoster';
import { Themed } from '../../components/domain/Themed';
import { useTheme } from '../../contexts/theme';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { useScenes } from '../../hooks/useScenes';
import { ScenePlayer } from './player/ScenePlayer';

export function SceneScreen() {
  const { id } = useParams<'Scene'>();
  const scene = useScenes().find((each) => each.id === id);
  const plan = usePlan();
  const focused = useIsFocused();
  const { hapticsOn, reducedMotion } = useTheme();
  if (!scene) return <GoneScreen what="scene" />;
  if (plan.isLocked(scene)) return <LockedScreen title={scene.title} />;
  // A link can open another screen over this one, which ends the scene as closing it does.
  if (!focused) return <ScenePoster scene={scene} />;
  return (
    <Themed profile={{ theme: 'dark', hapticsOn }} reducedMotion={reducedMotion}>
      <ScenePlayer key={id} scene={scene} />
    </Themed>
  );
}
