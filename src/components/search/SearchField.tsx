import { BOUNDS } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { IconButton, TextField, type TextFieldProps } from '../base';

interface SearchFieldProps extends Partial<TextFieldProps> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('addFood.searchLabel')}
      placeholder={t('addFood.searchPlaceholder')}
      isLabelHidden
      icon="search"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      returnKeyType="search"
      maxLength={BOUNDS.searchTextLength.max}
      style={styles.field}
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('addFood.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
