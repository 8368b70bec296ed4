import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface DraftImageProps {
  uri: string;
  /** Must give the frame a height. */
  style: StyleProp<ViewStyle>;
}

/** The picture that an estimate is made from. The children stand in its bottom corner. */
export function DraftImage(props: PropsWithChildren<DraftImageProps>): ReactElement {
  const { uri, style, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        accessibilityLabel={t('estimates.yourImage')}
        source={{ uri }}
        contentFit="cover"
        // No copy may outlive the draft.
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.summary,
    backgroundColor: colors.track,
  },
}));
