import { useEffect, useState } from 'react';
import { EmptyState, Loading } from '../../components/ui/EmptyState';
import { useStores } from '../../contexts/stores';

interface Attempt {
  failed: boolean;
  retry(): void;
}

/** What `load` resolves to. Undefined until then, and again whenever `load` changes. */
export function useLoaded<Value>(load: () => Promise<Value>): [Value | undefined, Attempt] {
  const { activity } = useStores();
  const [outcome, setOutcome] = useState<{ of: unknown; value?: Value; failed?: true }>();
  const current = outcome?.of === load ? outcome : undefined;

  useEffect(() => {
    if (current) return;
    let wanted = true;
    load().then(
      (value) => wanted && setOutcome({ of: load, value }),
      (error: unknown) => {
        activity.logCrash(error);
        if (wanted) setOutcome({ of: load, failed: true });
      },
    );
    return () => {
      wanted = false;
    };
  }, [load, current, activity]);

  return [current?.value, { failed: !!current?.failed, retry: () => setOutcome(undefined) }];
}

export function NotLoaded({ failed, retry, level = 1 }: Attempt & { level?: 1 | 2 }) {
  if (!failed) return <Loading />;
  return (
    <EmptyState
      level={level}
      icon="book-outline"
      tone="amber"
      title="The text didn't load"
      message="Your place and your highlights are safe."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
