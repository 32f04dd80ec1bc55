import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Column gap="md" style={styles.section}>
      <Row spread>
        <Text variant="caption" color="muted" level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} kind="text" size="small" style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.md },
  title: { flexShrink: 1, marginLeft: space.xs },
  // The target stays thumb-sized without making the caption's line taller.
  action: { marginVertical: -space.md, marginRight: -space.md, flexShrink: 1 },
});
