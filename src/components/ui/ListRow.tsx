import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/tokens';
import { Card } from './Card';
import { Icon, IconTile, type IconName, type Tone } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'onPress' | 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      <View style={useStyles().hidesFirstLine}>{children}</View>
    </Card>
  );
}

export function ListRow({ title, detail, icon, tone, trailing, onPress, ...props }: ListRowProps) {
  const styles = useStyles();
  const cramped = useLargeText();
  const content = (
    <>
      {icon && !cramped && <IconTile name={icon} tone={tone} size={36} />}
      <Column fill>
        <Text color={tone === 'danger' ? 'danger' : 'text'}>{title}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="outline" />)}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  hidesFirstLine: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    outlineOffset: -3,
  },
}));
