import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CheckMark } from '../../components/ui/CheckMark';
import { Loading } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useGoBack } from '../../hooks/useGoBack';
import { usePlan } from '../../hooks/usePlan';
import { FREE_HABITS } from '../../rules/limits';
import { PaywallHeadline } from './PaywallHeadline';
import { usePlans } from './usePlans';
import { usePurchases } from './usePurchases';

const PAID_ITEMS = [
  { icon: 'library-outline', text: 'Every book in the library' },
  { icon: 'compass-outline', text: 'All exercises and prompts' },
  { icon: 'leaf-outline', text: 'All breathing patterns, and your own' },
  { icon: 'moon-outline', text: 'Every scene and its sound' },
  { icon: 'infinite-outline', text: `More than ${FREE_HABITS} habits` },
  { icon: 'chatbubble-outline', text: 'Chat without a daily limit' },
] as const;

const TERMS =
  "A plan renews until you cancel it in your store's settings. What you write stays yours, with or without one.";

export default function PaywallScreen() {
  const { navigate } = useNavigation();
  const goBack = useGoBack();
  const { paid } = usePlan();
  const offer = usePlans();
  const { buy, restore, failure, status } = usePurchases();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = offer.plans?.find(({ id }) => id === chosenId) ?? offer.plans?.[0];

  const footer = paid ? (
    <Button label="Continue" size="large" onPress={goBack} />
  ) : (
    <>
      {!!failure && failure !== offer.failure && <Banner tone="danger" message={failure} />}
      <Button
        label="Buy"
        size="large"
        disabled={!chosen}
        busy={buy.busy}
        onPress={() => chosen && buy.run(chosen.id)}
      />
    </>
  );

  return (
    <Screen
      closes
      footer={footer}
      actions={
        !paid && (
          <Button
            label="Restore"
            kind="text"
            size="small"
            busy={restore.busy}
            onPress={restore.run}
          />
        )
      }
    >
      <PaywallHeadline
        subtitle={paid ? 'All of this is yours. Thank you.' : 'The whole practice, without limits.'}
      />
      <Column gap="md">
        {PAID_ITEMS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <IconTile name={icon} size={32} />
            <Column fill>
              <Text>{text}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {paid && <Banner tone="accent" icon="checkmark-circle-outline" message={status} />}
      {!paid &&
        !offer.plans &&
        (offer.failure ? (
          <Banner message={offer.failure} action={{ label: 'Try again', onPress: offer.retry }} />
        ) : (
          <Loading label="Asking the store for plans" />
        ))}
      {!paid && offer.plans && (
        <Column role="radiogroup" aria-label="Plans">
          <RowGroup>
            {offer.plans.map((plan) => (
              <ListRow
                key={plan.id}
                role="radio"
                aria-checked={plan === chosen}
                title={plan.title}
                detail={`${plan.price} a ${plan.period}`}
                trailing={<CheckMark checked={plan === chosen} />}
                onPress={() => setChosenId(plan.id)}
              />
            ))}
          </RowGroup>
        </Column>
      )}
      <Text variant="small" color="muted" centered>
        {TERMS}
      </Text>
      <Button label="Privacy" kind="text" size="small" onPress={() => navigate('Privacy')} />
    </Screen>
  );
}
