import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { AppText } from '../base';

/** A line of guidance that stays readable over any camera image. */
export function CameraHint({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <AppText variant="action" color="onAccent" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    alignSelf: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
}));
