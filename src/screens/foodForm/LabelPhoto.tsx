import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable } from '@/components/base';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

const COLLAPSED_HEIGHT = 168;

export function LabelPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Touchable
      aria-label={t(isEnlarged ? 'foodForm.shrinkPhoto' : 'foodForm.enlargePhoto')}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={[styles.frame, isEnlarged ? { aspectRatio } : { height: COLLAPSED_HEIGHT }]}
    >
      <Image
        alt=""
        source={{ uri }}
        contentFit="cover"
        // The photo belongs to a draft, so no copy may outlive it.
        cachePolicy="none"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={layout.fill}
      />
      <View style={[layout.center, styles.badge]}>
        <Icon name={isEnlarged ? 'contract' : 'expand'} size={18} color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.track },
  badge: {
    position: 'absolute',
    // A table has its values on the right and its heading at the top.
    bottom: SPACING.sm,
    left: SPACING.sm,
    width: 32,
    height: 32,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
