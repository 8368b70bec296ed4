import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base';
import { layout, SPACING } from '@/theme';

interface FormSectionProps {
  title: string;
  hint?: string;
}

/** A group of fields, with a heading that stands out from their labels. */
export function FormSection(props: PropsWithChildren<FormSectionProps>): ReactElement {
  return (
    <View style={[layout.stack, styles.section]}>
      <View>
        <AppText role="heading" variant="section">
          {props.title}
        </AppText>
        {props.hint && (
          <AppText variant="secondary" color="textSecondary">
            {props.hint}
          </AppText>
        )}
      </View>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
