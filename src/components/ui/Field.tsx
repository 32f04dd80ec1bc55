import type { ReactNode } from 'react';
import { themedStyles } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Where the heading above already says it. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface ValueProps {
  value: string;
  onChange(value: string): void;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
}));
