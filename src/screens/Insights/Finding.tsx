import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';

/** What a chart comes to, in words. */
export const Finding = ({ title, detail }: { title: string; detail: string }) => (
  <Column accessible>
    <Text variant="serifHeading">{title}</Text>
    <Text variant="small" color="muted">
      {detail}
    </Text>
  </Column>
);
