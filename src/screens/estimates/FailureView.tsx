import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IllustrationTile, ListGroup, ListRow } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { EstimateKind } from '@/services/api/estimatesApi';
import type { EstimateFailure } from '@/services/estimates/estimateFailure';
import { layout } from '@/theme';
import type { MethodTabProps } from '../addFood/methodTabProps';

const FAILURE_ILLUSTRATIONS: Partial<Record<EstimateFailure, string>> = {
  offline: 'cloud',
  noFood: 'magnifier',
  unreadableLabel: 'label',
  timeout: 'hourglass',
  rateLimited: 'hourglass',
  tooManyPending: 'hourglass',
  queueFull: 'hourglass',
};

interface FailureViewProps extends Pick<MethodTabProps, 'destination' | 'onSelectMethod'> {
  kind: EstimateKind;
  failure: EstimateFailure;
  onEnterManually: () => void;
}

/** Names the cause of a failed estimate, and offers the other ways to log the food. */
export function FailureView(props: FailureViewProps): ReactElement {
  const { kind, failure, destination, onSelectMethod, onEnterManually } = props;
  const { t } = useTranslation();
  const textKey = failure === 'noFood' && kind === 'text' ? 'noFoodInText' : failure;
  const title =
    textKey === 'offline'
      ? t('common.errors.needsInternet')
      : t(`estimates.failures.${textKey}.title`);
  // Text is estimated on the server too, and the meal builder has no Text tab.
  const isTextOffered = kind !== 'text' && failure !== 'offline' && destination.kind === 'diary';

  useAnnouncement(title);

  return (
    <>
      <Card role="alert" style={layout.row}>
        <IllustrationTile
          name={FAILURE_ILLUSTRATIONS[failure] ?? 'warning'}
          size={52}
          color="primaryTint"
        />
        <View style={layout.grow}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`estimates.failures.${textKey}.message`)}
          </AppText>
        </View>
      </Card>
      <ListGroup>
        {isTextOffered ? (
          <ListRow
            label={t('estimates.describeInText')}
            icon="chatbubble-ellipses-outline"
            hasChevron
            onPress={() => onSelectMethod('text')}
          />
        ) : (
          <ListRow
            label={t('estimates.searchFoods')}
            icon="search"
            hasChevron
            onPress={() => onSelectMethod('search')}
          />
        )}
        <ListRow
          label={t('estimates.enterManually')}
          icon="create-outline"
          tint="warning"
          hasChevron
          onPress={onEnterManually}
        />
      </ListGroup>
    </>
  );
}
