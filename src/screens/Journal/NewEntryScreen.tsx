import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import bundledPrompts from '../../data/prompts.json';
import { useContent } from '../../hooks/useContent';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';
import { entryDaySchema } from '../../rules/journal/writing';
import type { Entry } from '../../rules/records/entry';
import { EntryOpener } from './Editor/EntryOpener';

export function NewEntryScreen() {
  const link = useParams<'NewEntry'>();
  const { isLocked } = usePlan();
  const prompt = useContent('prompts', bundledPrompts).find(({ id }) => id === link?.promptId);
  const day = entryDaySchema(useToday()).safeParse(link?.day).data;
  const canBegin = !link?.promptId || (prompt && !isLocked(prompt));
  const beginning: Partial<Entry> = {
    ...(day && { day }),
    ...(prompt && { type: 'prompt', promptId: prompt.id, promptText: prompt.text }),
  };

  return (
    <EntryOpener
      link={link}
      beginning={canBegin ? beginning : undefined}
      deadEnd={
        prompt ? <LockedScreen title="This prompt is locked" /> : <GoneScreen what="prompt" />
      }
    />
  );
}
