import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout, SPACING } from '@/theme';
import { AppText } from './AppText';
import { IllustrationTile } from './Illustration';

interface EmptyStateProps {
  illustration: string;
  title: string;
  message?: string;
}

/** An empty, error or offline state. The children are its actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  useAnnouncement(title);
  return (
    <View style={[layout.center, styles.container]}>
      <IllustrationTile name={illustration} size={88} color="primaryTint" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={[layout.tightStack, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  text: { gap: 6, maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320 },
});
