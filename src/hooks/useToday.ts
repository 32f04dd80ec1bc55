import { useStores } from '../contexts/stores';
import { useSelect } from './useSelect';

export const useToday = () => useSelect(useStores().calendar, (now) => now.today);

export const useHour = () => useSelect(useStores().calendar, (now) => now.hour);
