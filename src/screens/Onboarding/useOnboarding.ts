import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { lifeFormSchema } from '../../rules/lifeForm';
import { PROFILE_DEFAULTS, profileSchema, type Profile } from '../../rules/records/profile';
import { nowInstant } from '../../rules/time';

type Answers = Pick<Profile, 'birthDate' | 'lifespanYears' | 'reminderTime'>;

const reminderSchema = profileSchema.pick({ reminderTime: true });

/** The step that is shown and each step's form. Nothing is stored until `begin`. */
export function useOnboarding() {
  const { records, reminders, services, activity } = useStores();
  const today = useToday();
  const [step, setStep] = useState(0);
  const [answers, setAnswers] = useState<Answers>({ ...PROFILE_DEFAULTS, birthDate: today });
  const lifeSchema = lifeFormSchema(today);

  function advance(given: Partial<Answers>) {
    Keyboard.dismiss();
    setAnswers({ ...answers, ...given });
    setStep(step + 1);
  }

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => listening.remove();
  }, [step]);

  return {
    step,
    answers,
    back: () => setStep(step - 1),
    birth: useForm(lifeSchema.pick({ birthDate: true }), { birthDate: '' }, advance),
    lifespan: useForm(
      lifeSchema.pick({ lifespanYears: true }),
      { lifespanYears: String(answers.lifespanYears) },
      advance,
    ),
    reminder: useForm(reminderSchema, { reminderTime: answers.reminderTime }, async (given) => {
      await reminders.requestPermission().catch(activity.report);
      advance(given);
    }),
    begin: useAction(async () => {
      await records.profile.put({
        ...PROFILE_DEFAULTS,
        ...answers,
        id: services.newId(),
        createdAt: nowInstant(),
      });
      activity.log('onboarding_finished');
    }),
  };
}
