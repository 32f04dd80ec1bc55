import { useStores } from '../contexts/stores';
import type { Profile } from '../rules/records/profile';
import { ONLY } from '../stores/storage/database';
import { useSelect } from './useSelect';

/** Undefined until onboarding is finished. */
export const useOptionalProfile = () =>
  useSelect(useStores().records.profile, (view) => view.get(ONLY));

export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('This screen needs onboarding to be finished');
  return profile;
}

export function useChangeProfile() {
  const { records, activity } = useStores();
  return (changes: Partial<Profile>) =>
    void records.profile.update(ONLY, changes).catch(activity.report);
}
