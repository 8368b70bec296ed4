import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, Notice } from '@/components/base';
import { DraftImage } from '@/components/camera/DraftImage';
import { useDraft } from '@/hooks/useDraft';
import { useEstimateDrafts } from '@/hooks/useEstimateDrafts';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Estimate, ImageKind } from '@/services/api/estimatesApi';
import type { EstimateFailure } from '@/services/estimates/estimateFailure';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { CaptureView, type ImageSource } from './CaptureView';
import { EstimateProgress } from './EstimateProgress';
import { FailureView } from './FailureView';
import { TabPage } from './TabPage';
import { useEstimateRequest } from './useEstimateRequest';

/** Sending the same image again would fail in the same way. */
const IMAGE_FAILURES: EstimateFailure[] = [
  'noFood',
  'unreadableLabel',
  'invalidImage',
  'imageTooLarge',
];

export interface CapturedImage {
  kind: ImageKind;
  uri: string;
  barcode?: string;
}

interface ImageTabProps extends Pick<MethodTabProps, 'destination' | 'barcode' | 'onSelectMethod'> {
  kind: ImageKind;
  onReady: (estimate: Estimate, image: CapturedImage) => void;
  onEnterManually: (image: CapturedImage) => void;
}

/** Returns the stored draft, unless it was taken for a product other than that of `barcode`. */
function useCapturedImage(kind: ImageKind, barcode: string | undefined): CapturedImage | null {
  const { getImageUri } = useEstimateDrafts();
  const [draft] = useDraft(kind);
  const uri = useMemo(() => draft && getImageUri(draft), [draft, getImageUri]);
  if (!draft || !uri || (barcode && barcode !== draft.barcode)) return null;
  return { kind, uri, barcode: draft.barcode };
}

/** Takes or picks an image, keeps it as a draft and requests its estimate. */
export function ImageTab(props: ImageTabProps): ReactElement {
  const { kind, destination, barcode, onSelectMethod, onReady, onEnterManually } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { saveImageDraft, getImageUri, deleteDraft } = useEstimateDrafts();
  const image = useCapturedImage(kind, barcode);
  const request = useEstimateRequest(onReady);
  const { failure } = request;

  const capture = useMutation({
    async mutationFn(getSourceUri: ImageSource) {
      const sourceUri = await getSourceUri();
      return sourceUri && getImageUri(await saveImageDraft({ kind, sourceUri, barcode }));
    },
  });
  const isPending = request.isPending || capture.isPending;

  function estimateNewImage(uri: string | null): void {
    if (uri) request.start({ kind, uri, barcode });
  }

  function cancelEstimate(): void {
    capture.reset();
    request.reset();
  }

  function discardImage(): void {
    request.reset();
    deleteDraft(kind);
  }

  function retakeImage(): void {
    discardImage();
    // After a restart only the draft knows the barcode.
    onSelectMethod(kind, image?.barcode);
  }

  const barcodeNotice = (image?.barcode ?? barcode) && (
    <Notice
      icon="barcode-outline"
      message={t('estimates.label.keptBarcode', { barcode: image?.barcode ?? barcode })}
    />
  );
  const offlineNotice = !isOnline && (
    <Notice tone="warning" icon="cloud-offline" message={t('estimates.offlineCapture')} />
  );

  if (!image) {
    return (
      <TabPage>
        {offlineNotice || barcodeNotice}
        {capture.isError && <Notice tone="error" message={t('estimates.captureFailed')} />}
        <CaptureView
          kind={kind}
          isBusy={capture.isPending}
          onCapture={(source) => capture.mutate(source, { onSuccess: estimateNewImage })}
        />
      </TabPage>
    );
  }

  const isImageRejected = failure !== null && IMAGE_FAILURES.includes(failure);
  return (
    <TabPage
      actions={
        isImageRejected ? (
          <Button label={t('estimates.retakeImage')} icon="camera" onPress={retakeImage} />
        ) : (
          <Button
            label={t(failure ? 'common.retry' : `estimates.${kind}.submit`)}
            icon={failure ? 'refresh' : 'sparkles'}
            isLoading={isPending}
            onPress={() => request.start(image)}
          />
        )
      }
    >
      <DraftImage uri={image.uri} style={styles.image}>
        {!isPending && !isImageRejected && (
          <Chip icon="trash-outline" label={t('estimates.discardImage')} onPress={discardImage} />
        )}
      </DraftImage>
      {isPending && <EstimateProgress kind={kind} onCancel={cancelEstimate} />}
      {failure && (
        <FailureView
          kind={kind}
          failure={failure}
          destination={destination}
          onSelectMethod={onSelectMethod}
          onEnterManually={() => onEnterManually(image)}
        />
      )}
      {!isPending && !failure && (barcodeNotice || <Notice message={t('estimates.savedImage')} />)}
    </TabPage>
  );
}

const styles = StyleSheet.create({ image: { flexGrow: 1, minHeight: 128 } });
