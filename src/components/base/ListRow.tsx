import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, layout, SPACING, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** The colour of the icon tile. */
  tint?: 'primary' | 'success' | 'warning';
  /** Replaces the icon tile. */
  leading?: ReactNode;
  description?: string;
  /** The current value of a setting. */
  value?: string;
  /** Makes the row one choice of a group; omit it for an action. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A row of a menu, a settings group or a list of choices. Put rows in a ListGroup. */
export function ListRow(props: ListRowProps): ReactElement {
  const { label, onPress, icon, leading, description, value, isSelected, isDestructive } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = isDestructive ? 'danger' : (props.tint ?? 'primary');
  const isChoice = isSelected !== undefined;

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-busy={props.isLoading}
      disabled={props.isLoading}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      {leading}
      {icon && (
        <View style={[layout.center, styles.tile, { backgroundColor: colors[`${tint}Tint`] }]}>
          <Icon name={icon} size={20} color={tint} />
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
      {props.isLoading && <ActivityIndicator color={colors.primary} />}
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
  tile: { width: 38, height: 38, borderRadius: 12 },
  value: { maxWidth: '45%', textAlign: 'right' },
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
}));
