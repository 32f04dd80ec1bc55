import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { STATEMENT } from './statement';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Card hero>
        <Column gap="sm">
          <Text variant="serifHeading" color="onAccent" level={2}>
            What you write is yours
          </Text>
          <Text color="onAccent">
            No advertising and no tracking. Hodie sends nothing unless you sign in, chat, send
            feedback or check for new content.
          </Text>
        </Column>
      </Card>
      {STATEMENT.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Column gap="md">
            <Row gap="md">
              <IconTile name={icon} size={36} />
              <Column fill>
                <Text variant="strong" level={2}>
                  {title}
                </Text>
              </Column>
            </Row>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="muted">
                {paragraph}
              </Text>
            ))}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
