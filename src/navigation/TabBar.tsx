import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { themedStyles } from '../contexts/theme';
import { COLUMN_WIDTH } from '../theme/tokens';

const ICONS = {
  Today: 'sunny',
  Journal: 'book',
  Practice: 'leaf',
  Plan: 'checkmark-circle',
  Mementos: 'grid',
} as const;

// iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = process.env.EXPO_OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const active = index === state.index;
          const icon = ICONS[name as keyof typeof ICONS];
          const ink = active ? 'accent' : 'muted';
          function open() {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!active) navigation.navigate(name, params);
          }
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-selected={active}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} size={23} color={ink} />
              <Text variant="tiny" color={ink}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
}));
