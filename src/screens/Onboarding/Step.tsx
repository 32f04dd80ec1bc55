import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/ui/Layout';
import { Rise } from '../../components/ui/Rise';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/tokens';

interface Props {
  picture?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

export function Step({ picture, title, message, children }: Props) {
  const largeText = useLargeText();
  useAnnouncement(title);
  return (
    <Rise style={styles.step}>
      {picture && !largeText && <View style={styles.centred}>{picture}</View>}
      <Column gap="sm">
        <Text variant="title" level={1} centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </Column>
      <Column gap="lg">{children}</Column>
    </Rise>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    gap: space.gutter,
    paddingTop: space.sm,
  },
  centred: { alignItems: 'center' },
});
