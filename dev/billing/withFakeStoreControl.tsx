import type { ComponentType, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText, Button, Chip, Section } from '@/components/base';
import { layout, lightTheme, SPACING } from '@/theme';
import { FAKE_STORE_OPTIONS, type FakeBilling, type FakeStoreState } from './fakeBilling';

const TOP_INSET = initialWindowMetrics?.insets.top ?? 0;
const OPTION_NAMES = Object.keys(FAKE_STORE_OPTIONS) as (keyof FakeStoreState)[];

function FakeStorePanel({ billing }: { billing: FakeBilling }): ReactElement | null {
  const { state } = useStore(billing.controlStore);
  const closePanel = (): void => billing.controlStore.setState({ state: null });
  if (!state) return null;

  return (
    <Modal onRequestClose={closePanel}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          Fake store
        </AppText>
        <AppText color="textSecondary">Reopen the Paywall to load its plans again.</AppText>
        {OPTION_NAMES.map((name) => (
          <Section key={name} title={name}>
            <View role="radiogroup" aria-label={name} style={layout.wrap}>
              {FAKE_STORE_OPTIONS[name].map((value) => (
                <Chip
                  key={value}
                  label={value}
                  isSelected={state[name] === value}
                  onPress={() => void billing.updateState({ [name]: value })}
                />
              ))}
            </View>
          </Section>
        ))}
        <Button label="Done" onPress={closePanel} />
      </ScrollView>
    </Modal>
  );
}

/** Holding the top left corner opens the control. The corner is invisible, as screenshots require. */
export function withFakeStoreControl(App: ComponentType, billing: FakeBilling): ComponentType {
  return function AppWithFakeStoreControl(): ReactElement {
    return (
      <View style={layout.fill}>
        <App />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="fake-store-corner"
          onLongPress={() => void billing.openManagementPage(null)}
          style={styles.corner}
        />
        <FakeStorePanel billing={billing} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: TOP_INSET, left: 0, width: 20, height: 28 },
  panel: { backgroundColor: lightTheme.colors.background },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: TOP_INSET + SPACING.lg },
});
