import { StyleSheet } from 'react-native';
import { MoodPicker } from '../../components/domain/Mood';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { isAnswered, withAnswer, type Sitting, type Step } from '../../rules/sitting';
import { space } from '../../theme/tokens';
import { LazyPlayer } from '../Breathe/LazyPlayer';
import type { BreathSession } from '../Breathe/useBreathSession';
import { HabitsStep } from './kinds/HabitsStep';
import { IntroStep } from './kinds/IntroStep';
import { ListStep } from './kinds/ListStep';
import { QuoteStep } from './kinds/QuoteStep';
import { RecallStep } from './kinds/RecallStep';
import { SortStep } from './kinds/SortStep';
import type { ChangeSitting } from './useSitting';
import { EarlierAnswer } from './Written';

interface Props {
  sitting: Sitting;
  step: Step;
  change: ChangeSitting;
  breath: BreathSession;
}

function Control({ sitting, step, change, breath }: Props) {
  const answerAt = (at: number) => (answer: Partial<Step>) =>
    change((current) => withAnswer(current, at, answer));
  const answer = answerAt(sitting.at);

  switch (step.kind) {
    case 'intro':
      return <IntroStep sitting={sitting} step={step} />;
    case 'text':
      return (
        <TextField
          label={step.prompt}
          hideLabel
          placeholder="Write here"
          variant="reading"
          multiline
          autoFocus
          value={step.text}
          onChange={(text) => answer({ text })}
          style={styles.answer}
        />
      );
    case 'list':
      return <ListStep step={step} onChange={answer} />;
    case 'sort':
      return (
        <SortStep
          items={sitting.steps[sitting.at - 1]?.items ?? []}
          onChange={answerAt(sitting.at - 1)}
        />
      );
    case 'quote':
      return <QuoteStep day={sitting.day} />;
    case 'breath':
      return <LazyPlayer session={breath} />;
    case 'recall':
      return <RecallStep day={sitting.day} />;
    case 'mood':
      return (
        <Card style={styles.moods}>
          <MoodPicker value={sitting.mood} onChange={(mood) => change(() => ({ mood }))} />
        </Card>
      );
    case 'habits':
      return <HabitsStep day={sitting.day} />;
  }
}

export function StepBody(props: Props) {
  const { sitting, step } = props;
  const earlier = step.looksBack && sitting.steps.slice(0, sitting.at).filter(isAnswered).pop();
  return (
    <>
      {step.kind !== 'intro' && (
        <Column gap="xs" style={styles.question}>
          <Text variant="serifHeading" level={1} centered={step.kind === 'breath'}>
            {step.prompt}
          </Text>
          {!!step.hint && <Text color="muted">{step.hint}</Text>}
        </Column>
      )}
      <Control {...props} />
      {earlier && <EarlierAnswer step={earlier} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: space.sm },
  // A long answer scrolls inside its box, which keeps the cursor above the keyboard.
  answer: { height: 180 },
  moods: { padding: space.sm },
});
