import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { transferOf } from '../../stores/transfer';
import { Working } from './Working';

export function ExportCard() {
  const stores = useStores();
  const navigation = useNavigation();
  const [share, setShare] = useState(0);
  const [madeName, setMadeName] = useState<string>();

  const { run, busy } = useAction(async () => {
    setMadeName(undefined);
    setShare(0);
    const { name, bytes } = await transferOf(stores).makeExport(setShare);
    // Someone who has left meanwhile doesn't expect a share sheet.
    if (!navigation.isFocused()) return;
    setMadeName(name);
    await stores.services.files.shareZip(name, bytes).catch((error: unknown) => {
      setMadeName(undefined);
      throw error;
    });
  });

  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="serifHeading" level={2}>
            Take it all with you
          </Text>
          <Text variant="small" color="muted">
            Your journal, habits, goals and practice in one ZIP. It opens in any spreadsheet, and
            Hodie can restore it exactly.
          </Text>
        </Column>
        <Button label="Export CSV" icon="share-outline" busy={busy} onPress={run} />
        {busy && !madeName && <Working label="Making your export" share={share} />}
        {!!madeName && (
          <Text role="status" variant="small" color="muted" centered>
            Made {madeName}. It has no password, so keep it somewhere private.
          </Text>
        )}
      </Column>
    </Card>
  );
}
