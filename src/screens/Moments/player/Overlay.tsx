import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../../components/ui/Layout';
import { motion, space } from '../../../theme/tokens';
import { Fade } from './Fade';
import type { useControlsShown } from './useControlsShown';

interface Props {
  controls: ReturnType<typeof useControlsShown>;
  corner: ReactNode;
  children: ReactNode;
}

const WIDEST = 440;

/** Only for fingers: with a keyboard or a screen reader, the controls stay. */
const TapArea = ({ onTap, style }: ViewProps & { onTap(): void }) => (
  <View style={style} onStartShouldSetResponder={() => true} onResponderRelease={onTap} />
);

/** What lies over a scene. A tap on the picture hides it, and a tap anywhere brings it back. */
export function Overlay({ controls: { shown, show, hide }, corner, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <>
      {!shown && <StatusBar hidden animated style="light" />}
      <Fade
        testID="scene-controls"
        shown={shown}
        ms={motion.riseMs}
        onFocus={show}
        style={[styles.fill, safe]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Row>{corner}</Row>
          <TapArea onTap={hide} style={styles.clearing} />
          <Column gap="sm" style={styles.foot}>
            {children}
          </Column>
        </ScrollView>
      </Fade>
      {!shown && <TapArea onTap={show} style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.md },
  clearing: { flexGrow: 1, minHeight: space.md },
  foot: { width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
});
