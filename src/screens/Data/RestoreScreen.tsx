import { useEffect, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { useGoBack } from '../../hooks/useGoBack';
import { ImportFlow } from './ImportFlow';
import { Sources } from './Sources';

/** Reached from onboarding. Afterwards comes Today if the file had a profile, or onboarding again. */
export function RestoreScreen() {
  const { notices } = useStores();
  const goBack = useGoBack();
  const [finished, setFinished] = useState(false);

  // After the render, by when a restored profile has changed which screens there are.
  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  return (
    <ImportFlow
      title="Restore or import"
      subtitle="Pick up where you left off, in Hodie or in another app."
      buttonKind="filled"
      onImported={(result) => {
        notices.show(result);
        setFinished(true);
      }}
    >
      <Sources />
    </ImportFlow>
  );
}
