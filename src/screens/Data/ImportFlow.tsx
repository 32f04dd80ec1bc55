import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Mark } from '../../components/domain/Mark';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Page';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DateQuestion } from './DateQuestion';
import { PreviewStep } from './PreviewStep';
import { useImport } from './useImport';
import { Working } from './Working';

interface Props {
  title: string;
  subtitle?: string;
  /** Outlined where the screen has another main action. */
  buttonKind: 'filled' | 'outlined';
  onImported?(result: string): void;
  children: ReactNode;
}

const TASKS = { reading: 'Reading your file', storing: 'Bringing it in' };

/** A screen with the import button, which gives way to each later step. */
export function ImportFlow({ title, subtitle, buttonKind, onImported, children }: Props) {
  const { step, pick, answerDates, apply, cancel } = useImport(onImported);
  useAnnouncement(step.at === 'start' ? step.result : undefined);

  switch (step.at) {
    case 'start':
      return (
        <Screen
          // A new refusal starts the page afresh at its top, where the message is.
          key={step.refusal}
          title={title}
          subtitle={subtitle}
          footer={
            <Button
              label="Import or restore"
              icon="folder-open-outline"
              kind={buttonKind}
              onPress={pick}
            />
          }
        >
          {!!step.refusal && <Banner tone="danger" message={step.refusal} />}
          {!!step.result && (
            <Banner tone="accent" icon="checkmark-circle-outline" message={step.result} />
          )}
          {children}
        </Screen>
      );
    case 'working':
      return (
        <Page>
          <Column fill gap="gutter" style={styles.middle}>
            <Column gap="lg" style={styles.centre}>
              <Mark size={48} />
              <Text variant="serifHeading" level={1} centered>
                {TASKS[step.task]}
              </Text>
            </Column>
            <Working label={step.fileName} share={step.share} />
          </Column>
        </Page>
      );
    case 'dates':
      return (
        <DateQuestion
          question={step.question}
          onAnswer={(order) => answerDates(step.file, order)}
          onCancel={cancel}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          onImport={(answers) => apply(step.preview, answers)}
          onCancel={cancel}
        />
      );
  }
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  centre: { alignItems: 'center' },
});
