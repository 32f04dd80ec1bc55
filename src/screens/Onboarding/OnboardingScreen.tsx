import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { BirthDateField, LifespanField } from '../../components/domain/LifeFields';
import { Mark } from '../../components/domain/Mark';
import { ReminderField } from '../../components/domain/ReminderField';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Page';
import { FirstWeeks } from './FirstWeeks';
import { Step } from './Step';
import { StepBar } from './StepBar';
import { useOnboarding } from './useOnboarding';

const PICTURE = 80;

export default function OnboardingScreen() {
  const navigation = useNavigation();
  const { step, answers, back, birth, lifespan, reminder, begin } = useOnboarding();
  const forms = [birth, lifespan, reminder];
  const form = forms[step];
  const fields = [
    birth.field('birthDate'),
    lifespan.field('lifespanYears'),
    reminder.field('reminderTime'),
  ] as const;
  const error = fields[step]?.error;
  const scroll = useRef<ScrollView>(null);

  // Where a step is taller than the screen, it opens at its title, and an error comes into view.
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);
  useEffect(() => {
    if (error) scroll.current?.scrollToEnd({ animated: false });
  }, [error]);

  return (
    <Page
      scrollRef={scroll}
      bar={<StepBar step={step} count={forms.length + 1} onBack={back} />}
      footer={
        form ? (
          <Button label="Continue" size="large" onPress={form.submit} />
        ) : (
          <Button label="Begin" size="large" busy={begin.busy} onPress={begin.run} />
        )
      }
    >
      {step === 0 && (
        <Step
          picture={<Mark size={PICTURE} />}
          title="Welcome to Hodie"
          message="A private Stoic practice for five minutes a day. It begins with a look at your time."
        >
          <BirthDateField {...fields[step]} onSubmit={birth.submit} />
          <Row wrap style={styles.asides}>
            <Button
              label="Restore from an export"
              kind="text"
              size="small"
              onPress={() => navigation.navigate('Restore')}
            />
            <Button
              label="Privacy"
              kind="text"
              size="small"
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </Step>
      )}
      {step === 1 && (
        <Step
          picture={<IconTile name="hourglass-outline" size={PICTURE} />}
          title="How long a life?"
          message="Nobody knows, so a guess will do. It is a frame for your days, not a forecast."
        >
          <LifespanField {...fields[step]} onSubmit={lifespan.submit} />
        </Step>
      )}
      {step === 2 && (
        <Step
          picture={<IconTile name="sunny-outline" size={PICTURE} />}
          title="Your five minutes"
          message="A practice keeps best at a set time. Choose one now, or later in Settings."
        >
          <ReminderField label="Daily reminder" {...fields[step]} />
        </Step>
      )}
      {!form && <FirstWeeks life={answers} />}
    </Page>
  );
}

const styles = StyleSheet.create({ asides: { justifyContent: 'center', gap: 0 } });
