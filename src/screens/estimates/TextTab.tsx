import { BOUNDS } from '@tanjir/food-core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  IllustrationTile,
  ListGroup,
  ListRow,
  Notice,
  Section,
  TextField,
} from '@/components/base';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMainNavigation } from '@/navigation/routes';
import { showToast } from '@/store/toastStore';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { EstimateProgress } from './EstimateProgress';
import { FailureView } from './FailureView';
import { TabPage } from './TabPage';
import { useEstimateRequest } from './useEstimateRequest';

const EXAMPLES = [
  { name: 'breakfast', illustration: 'kajmak' },
  { name: 'lunch', illustration: 'sarma' },
  { name: 'bakery', illustration: 'burek' },
] as const;

function TextExamples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('estimates.text.examplesTitle')}>
      <ListGroup>
        {EXAMPLES.map(({ name, illustration }) => (
          <ListRow
            key={name}
            label={t(`estimates.text.examples.${name}`)}
            leading={<IllustrationTile name={illustration} size={38} />}
            onPress={() => onSelect(t(`estimates.text.examples.${name}`))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TextTab(props: MethodTabProps): ReactElement {
  const { destination, onSelectMethod, onHasTextChange } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatNumber } = useFormatter();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const [text = '', setText] = useDraft('text');
  const request = useEstimateRequest((estimate) =>
    navigation.navigate('Review', { destination, estimate }),
  );
  const { isPending, failure } = request;
  const { max } = BOUNDS.estimateTextLength;
  const hasText = text.trim() !== '';
  const isTooLong = text.trim().length > max;

  useEffect(() => onHasTextChange(hasText), [hasText, onHasTextChange]);

  function changeText(nextText: string): void {
    request.reset();
    setText(nextText);
  }

  function clearText(): void {
    changeText('');
    showToast({ message: t('estimates.text.cleared'), onUndo: () => setText(text) });
  }

  function submitText(): void {
    Keyboard.dismiss();
    request.start({ kind: 'text', text: text.trim() });
  }

  return (
    <TabPage
      actions={
        <Button
          label={t(failure ? 'common.retry' : 'estimates.text.submit')}
          icon={failure ? 'refresh' : 'sparkles'}
          isSmall={isCompact}
          isLoading={isPending}
          isDisabled={!hasText || isTooLong}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={t('estimates.text.label')}
        placeholder={t('estimates.text.placeholder')}
        hint={failure || isPending ? undefined : t('estimates.text.hint')}
        error={isTooLong ? t('common.errors.tooLong', { max: formatNumber(max) }) : undefined}
        multiline
        autoFocus={!hasText}
        value={text}
        onChangeText={changeText}
        accessory={
          hasText && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                label={t('addFood.clearSearch')}
                onPress={clearText}
              />
            </View>
          )
        }
      />
      {!isOnline && !failure && (
        <Notice tone="warning" icon="cloud-offline" message={t('common.errors.needsInternet')} />
      )}
      {isPending && <EstimateProgress kind="text" onCancel={request.reset} />}
      {failure && (
        <FailureView
          kind="text"
          failure={failure}
          destination={destination}
          onSelectMethod={onSelectMethod}
          onEnterManually={() => navigation.navigate('QuickEntry', { destination, kcal: 0 })}
        />
      )}
      {!hasText && <TextExamples onSelect={changeText} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({ clearButton: { alignSelf: 'flex-start' } });
