import { useEffect, useState } from 'react';
import { PROGRESS_KEY, StepForm } from '../components/onboarding/StepForm';
import { goalFormValues } from '../components/profile/goal-form';
import { preferenceFormValues } from '../components/profile/preferences-form';
import { useAccount } from '../hooks/account';

/** Onboarding, resumed from where the app was closed. */
export function FirstSteps() {
  const { storage } = useAccount();
  const [progress, setProgress] = useState(null);
  useEffect(() => {
    storage.read([PROGRESS_KEY]).then(([kept]) =>
      setProgress({
        step: kept?.step ?? 0,
        values: { ...goalFormValues(null, 'metric'), ...preferenceFormValues(null), ...kept?.values },
      }),
    );
  }, [storage]);
  return progress && <StepForm progress={progress} />;
}
