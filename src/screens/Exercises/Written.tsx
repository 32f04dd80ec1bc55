import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import { sectionsOf } from '../../rules/sittingEntry';
import { space } from '../../theme/tokens';

export type Prompts = readonly { prompt: string }[];

function Answer({ prompt, answer }: { prompt?: string; answer: string }) {
  return (
    <Column gap="xs">
      {!!prompt && (
        <Text variant="label" color="muted">
          {prompt}
        </Text>
      )}
      <Text variant="reading">{answer}</Text>
    </Column>
  );
}

/** An entry's text, with its questions set apart from the answers. */
export function Written({ body, prompts }: { body: string; prompts: Prompts }) {
  return (
    <Card style={useStyles().page}>
      {sectionsOf(body, prompts).map((section, at) => (
        <Answer key={at} {...section} />
      ))}
    </Card>
  );
}

export function EarlierAnswer(section: { prompt: string; answer: string }) {
  return (
    <Column style={useStyles().quoted}>
      <Answer {...section} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: space.card },
  quoted: {
    marginTop: space.sm,
    paddingLeft: space.lg,
    borderLeftWidth: 2,
    borderLeftColor: colors.amber,
  },
}));
