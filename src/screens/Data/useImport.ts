import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { Refusal } from '../../rules/errors';
import type { RawFile } from '../../rules/transfer/archive';
import { UnclearDate, type DateOrder } from '../../rules/transfer/dates';
import { transferOf, type Answers, type Preview } from '../../stores/transfer';
import { describeApplied } from './wording';

type Step =
  | { at: 'start'; refusal?: string; result?: string }
  | { at: 'working'; task: 'reading' | 'storing'; fileName: string; share: number }
  | { at: 'dates'; file: RawFile; question: UnclearDate }
  | { at: 'preview'; preview: Preview };

/** The way from the file picker, through the preview, to stored records. */
export function useImport(onImported?: (result: string) => void) {
  const stores = useStores();
  const navigation = useNavigation();
  const transfer = transferOf(stores);
  const [step, setStep] = useState<Step>({ at: 'start' });

  // A refusal stays on the screen, since it names a row that the user will go and look for.
  const { run } = useAction(async (work: () => Promise<Step>, assurance = '') => {
    try {
      setStep(await work());
    } catch (error) {
      const refused = error instanceof Refusal;
      setStep({ at: 'start', refusal: refused ? error.message + assurance : undefined });
      if (!refused || !navigation.isFocused()) throw error;
    }
  });

  function begin(task: 'reading' | 'storing', fileName: string) {
    const show = (share: number) => setStep({ at: 'working', task, fileName, share });
    show(0);
    return show;
  }

  const read = (getFile: () => Promise<RawFile | null>, order?: DateOrder) =>
    run(async () => {
      const file = await getFile();
      if (!file) return step;
      try {
        const preview = await transfer.preview(file, begin('reading', file.name), order);
        return { at: 'preview', preview };
      } catch (error) {
        if (error instanceof UnclearDate) return { at: 'dates', file, question: error };
        throw error;
      }
    }, ' Nothing has been changed.');

  return {
    step,
    pick: () => read(transfer.pickFile),
    answerDates: (file: RawFile, order: DateOrder) => read(async () => file, order),
    cancel: () => setStep({ at: 'start' }),
    apply: ({ incoming, fileName }: Preview, answers: Answers) =>
      run(async () => {
        const applied = await transfer.apply(incoming, answers, begin('storing', fileName));
        const result = describeApplied(applied);
        if (navigation.isFocused()) onImported?.(result);
        else stores.notices.show(result);
        return { at: 'start', result };
      }),
  };
}
