import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout, RADII, SPACING, useTheme, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: 'primaryText', background: 'primaryTint', icon: 'information-circle' },
  success: { color: 'success', background: 'successTint', icon: 'checkmark-circle' },
  warning: { color: 'warning', background: 'warningTint', icon: 'warning' },
  error: { color: 'danger', background: 'dangerTint', icon: 'alert-circle' },
} as const satisfies Record<string, { color: ColorName; background: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. Screen readers announce an error when it appears. */
export function Notice({ message, tone = 'info', icon }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color, background, icon: toneIcon } = TONES[tone];

  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <AppText variant="action" color={color} style={layout.grow}>
        {message}
      </AppText>
    </View>
  );
}

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill },
});
