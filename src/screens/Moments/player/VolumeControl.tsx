import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useStores } from '../../../contexts/stores';
import { useChangeProfile, useProfile } from '../../../hooks/useProfile';
import { useSelect } from '../../../hooks/useSelect';
import { space } from '../../../theme/tokens';
import { VolumeSlider } from './VolumeSlider';

export function VolumeControl({ onUse }: { onUse(): void }) {
  const { sceneChoices } = useStores().content;
  const { volume } = useSelect(sceneChoices);
  const { soundsOn } = useProfile();
  const changeProfile = useChangeProfile();

  function change(chosen: number) {
    onUse();
    // A phone's slider counts its steps in single precision, and can end a hair past 1.
    void sceneChoices.change({ volume: Math.min(1, chosen) });
  }

  return (
    <Row gap="md">
      <Icon name={soundsOn && volume > 0 ? 'volume-medium-outline' : 'volume-mute-outline'} />
      {soundsOn ? (
        <VolumeSlider initial={volume} step={0.05} onChange={change} />
      ) : (
        <Row fill spread wrap>
          <Text variant="small">Sounds are off</Text>
          <Button
            label="Turn on"
            aria-label="Turn on sounds"
            kind="text"
            style={styles.turnOn}
            size="small"
            onPress={() => changeProfile({ soundsOn: true })}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ turnOn: { paddingLeft: 0, paddingRight: space.sm } });
