import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import { helpFor } from '../../data/helplines';
import { useAction } from '../../hooks/useAction';
import { Refusal } from '../../rules/errors';
import { space } from '../../theme/tokens';

export const URGING =
  'If you might hurt yourself or someone else, or you are in danger, contact local emergency help now.';

/** Fixed words and numbers, which need no connection and no account. */
export function CrisisCard() {
  const styles = useStyles();
  const [{ regionCode }] = useLocales();
  const { emergency, helpline, directoryUrl } = helpFor(regionCode);

  const open = useAction((url: string, byHand: string) =>
    Linking.openURL(url).catch(() => Promise.reject(new Refusal(byHand))),
  ).run;
  const call = (digits: string) =>
    open(`tel:${digits}`, `The call didn't start. Dial ${digits} on any phone.`);

  return (
    <Card testID="crisis-card" style={styles.card}>
      <Column gap="sm">
        <Text variant="serifHeading" level={2}>
          Please talk to a person
        </Text>
        <Text>{URGING}</Text>
      </Column>
      {emergency ? (
        <Button label={`Call ${emergency}`} icon="call-outline" onPress={() => call(emergency)} />
      ) : (
        <Text variant="strong">Call your local emergency number.</Text>
      )}
      <Column gap="sm">
        <Text>
          To talk it through, call{' '}
          {helpline ? <Text variant="strong">{helpline.name}</Text> : 'a helpline'} or someone you
          trust.
        </Text>
        {helpline && (
          <Button
            label={`Call ${helpline.number}`}
            icon="call-outline"
            kind="outlined"
            style={styles.helpline}
            onPress={() => call(helpline.dial)}
          />
        )}
        <Button
          label={helpline ? 'Find another helpline' : 'Find a helpline'}
          kind={helpline ? 'text' : 'filled'}
          size={helpline ? 'small' : 'medium'}
          icon="open-outline"
          style={helpline ? styles.lastLink : styles.helpline}
          onPress={() => open(directoryUrl, `Open ${directoryUrl} in a browser.`)}
        />
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.lg, backgroundColor: colors.amberSoft, borderColor: colors.amber },
  helpline: { marginTop: space.sm },
  lastLink: { marginBottom: -space.md },
}));
