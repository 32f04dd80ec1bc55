import { Banner } from '../../../components/ui/Banner';
import { Loading } from '../../../components/ui/EmptyState';
import { ROUTINES } from '../../../data/routines';
import type { Day } from '../../../rules/days';
import { useMorningWords } from '../useMorningWords';
import { Written } from '../Written';

/** Reads the journal rather than a copy, so that deleted words appear nowhere. */
export function RecallStep({ day }: { day: Day }) {
  const words = useMorningWords(day);
  if (words === undefined) return <Loading />;
  if (words === '') return <Banner message="Your journal has nothing from this morning." />;
  return <Written body={words} prompts={ROUTINES.morning.steps} />;
}
