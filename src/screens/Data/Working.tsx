import { StayAwake } from '../../components/domain/StayAwake';
import { Column } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Long work's progress. The screen stays on for as long as it shows. */
export function Working({ label, share }: { label: string; share: number }) {
  useAnnouncement(label);
  return (
    <Column gap="sm">
      <StayAwake />
      <ProgressBar label={label} share={share} />
      <Text variant="small" color="muted" centered>
        {label}
      </Text>
    </Column>
  );
}
