import { GoneScreen } from '../../components/domain/DeadEnds';
import { useParams } from '../../hooks/useParams';
import { EntryOpener } from './Editor/EntryOpener';

export function EntryScreen() {
  return <EntryOpener link={useParams<'Entry'>()} deadEnd={<GoneScreen what="entry" />} />;
}
