import { Section } from '../../components/ui/Section';
import { ExportCard } from './ExportCard';
import { ImportFlow } from './ImportFlow';
import { Sources } from './Sources';

export function DataScreen() {
  return (
    <ImportFlow title="Export and import" buttonKind="outlined">
      <ExportCard />
      <Section title="Bring your past along">
        <Sources />
      </Section>
    </ImportFlow>
  );
}
