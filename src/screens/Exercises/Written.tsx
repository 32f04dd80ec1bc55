import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import type { Step } from '../../rules/sitting';
import { sectionsOf, stepAsText } from '../../rules/sittingEntry';
import { space } from '../../theme/tokens';

export type Prompts = readonly { prompt: string }[];

interface Props {
  body: string;
  prompts: Prompts;
}

const Sections = ({ body, prompts }: Props) => (
  <Column gap="lg">
    {sectionsOf(body, prompts).map(({ prompt, answer }, at) => (
      <Column key={at} gap="xs">
        {!!prompt && (
          <Text variant="label" color="muted">
            {prompt}
          </Text>
        )}
        <Text variant="reading">{answer}</Text>
      </Column>
    ))}
  </Column>
);

/** An entry's text, with its questions set apart from the answers. */
export const Written = (props: Props) => (
  <Card>
    <Sections {...props} />
  </Card>
);

export function EarlierAnswer({ step }: { step: Step }) {
  return (
    <Column style={useStyles().quoted}>
      <Sections body={stepAsText(step)} prompts={[step]} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  quoted: {
    marginTop: space.sm,
    paddingLeft: space.lg,
    borderLeftWidth: 2,
    borderLeftColor: colors.amber,
  },
}));
