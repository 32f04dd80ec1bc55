import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../components/ui/Layout';
import { Text } from '../components/ui/Text';
import { useStores } from '../contexts/stores';
import { themedStyles } from '../contexts/theme';
import { useHabits } from '../hooks/useHabits';
import { useLargeText } from '../hooks/useLargeText';
import { useProfile } from '../hooks/useProfile';
import { useSelect } from '../hooks/useSelect';
import { useToday } from '../hooks/useToday';
import { yearOf } from '../rules/days';
import { widgetSnapshot } from '../rules/widgetSnapshot';
import { radius, space } from '../theme/tokens';
import { WIDGET_SIZES, widgetFace, type WidgetSize } from './layout';
import { WidgetPicture } from './WidgetPicture';

const { small, medium } = WIDGET_SIZES;

/** Both sizes of the widget with today's content, and how to get one. */
export function WidgetPreview() {
  const { records, quotes, services } = useStores();
  const styles = useStyles();
  const [profile, habits, today] = [useProfile(), useHabits(), useToday()];
  const checks = useSelect(records.checks);
  const Beside = useLargeText() ? Column : Row;
  const room = useWindowDimensions().width - 2 * (space.gutter + space.md);
  if (!checks.isLoaded(yearOf(today))) return null;

  const width = Math.min(medium.width, room);
  const snapshot = widgetSnapshot({ profile, habits, checks, quoteFor: quotes.forDay }, today, 1);
  const picture = (name: string, size: WidgetSize) => (
    <WidgetPicture name={name} face={widgetFace(snapshot, today, size)} size={size} />
  );

  return (
    <Column style={styles.wallpaper}>
      <Column gap="md" style={{ width }}>
        {picture('Medium widget', { ...medium, width })}
        <Beside gap="lg">
          {picture('Small widget', small)}
          <Text variant="small" color="muted" style={styles.note}>
            {services.widgets.available
              ? 'To add one, touch and hold your home screen, then find Hodie among the widgets.'
              : 'Widgets need the phone app. This is how yours would look there.'}
          </Text>
        </Beside>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  wallpaper: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radius.card + space.sm,
    backgroundColor: colors.sunken,
  },
  note: { flexShrink: 1, padding: space.xs },
}));
