import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Page, type PageProps } from './Page';
import { Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The screen's one serif title. A list puts it in its header. */
export function ScreenTitle({ title, subtitle, actions, atTop }: TitleProps & { atTop?: boolean }) {
  return (
    <Column gap="xs" style={[styles.heading, atTop && styles.atTop]}>
      <Row spread wrap>
        <Text variant="title" level={1} style={styles.title}>
          {title}
        </Text>
        {actions && <Row>{actions}</Row>}
      </Row>
      {!!subtitle && <Text color="muted">{subtitle}</Text>}
    </Column>
  );
}

/** The round back button, with the screen's actions opposite. */
export function BackBar({ actions, closes }: { actions?: ReactNode; closes?: boolean }) {
  return (
    <Row spread style={styles.bar}>
      <Button
        label={closes ? 'Close' : 'Back'}
        icon={closes ? 'close' : 'chevron-back'}
        iconOnly
        onPress={useGoBack()}
      />
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

export function TabScreen({ title, subtitle, actions, children, ...page }: TitleProps & PageProps) {
  return (
    <Page {...page}>
      <ScreenTitle atTop {...{ title, subtitle, actions }} />
      {children}
    </Page>
  );
}

/** A screen above the tabs. One that slides in from below `closes`. */
export function Screen({
  title,
  subtitle,
  actions,
  closes,
  children,
  ...page
}: Partial<TitleProps> & PageProps & { closes?: boolean }) {
  return (
    <Page bar={<BackBar actions={actions} closes={closes} />} {...page}>
      {!!title && <ScreenTitle title={title} subtitle={subtitle} />}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingBottom: space.xs },
  atTop: { paddingTop: space.gutter },
  title: { flexShrink: 1, maxWidth: '100%' },
  bar: { paddingHorizontal: space.card, paddingTop: space.md, paddingBottom: space.sm },
  actions: { flexShrink: 1 },
});
