import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles, layout, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  description?: string;
  /** The current value of a setting. */
  value?: string;
  /** Makes the row one choice of a group; omit it for an action. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A row of a menu, a settings group or a list of choices. Put rows in a ListGroup. */
export function ListRow(props: ListRowProps): ReactElement {
  const { label, onPress, icon, leading, description, value, isSelected, isDestructive } = props;
  const styles = useStyles();
  const isChoice = isSelected !== undefined;

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      {leading}
      {icon && (
        <View style={[layout.center, styles.tile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={layout.grow}>
        <AppText variant="row" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {props.hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      {isChoice && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}

export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  tile: { width: 38, height: 38, borderRadius: 12, backgroundColor: colors.primaryTint },
  destructiveTile: { backgroundColor: colors.dangerTint },
  value: { maxWidth: '45%', textAlign: 'right' },
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
}));
