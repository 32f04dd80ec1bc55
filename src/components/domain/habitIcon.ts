import { DEFAULT_HABIT_ICON, type Habit } from '../../rules/records/habit';
import { isIconName, type IconName } from '../ui/Icon';

/** An imported habit may name an icon that we don't have. */
export const habitIcon = ({ icon }: Habit): IconName =>
  isIconName(icon) ? icon : DEFAULT_HABIT_ICON;
