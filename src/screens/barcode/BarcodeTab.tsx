import { useIsFocused } from '@react-navigation/native';
import type { Amount, Food } from '@tanjir/food-core';
import type { BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/base';
import { CameraPreview } from '@/components/camera/CameraPreview';
import { getSuggestedAmount } from '@/domain/foodHistory';
import { useFoodHistory } from '@/hooks/useDiary';
import { useMainNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { BarcodeEntryPanel } from './BarcodeEntryPanel';
import { LookupFailureView } from './LookupFailureView';
import { LookupProgress } from './LookupProgress';
import { RecentScans } from './RecentScans';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const MIN_PREVIEW_HEIGHT_RATIO = 0.48;

export function BarcodeTab(props: MethodTabProps): ReactElement {
  const { destination, addedFoodIds, onQuickAdd, onSelectMethod } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const history = useFoodHistory();
  const lookup = useBarcodeLookup();
  const { barcode, result } = lookup;
  const [isTyping, setIsTyping] = useState(false);
  const scanner = useScanner(!isFocused || isTyping || barcode !== undefined, lookup.start);

  function openPortionPicker(food: Food, amount: Amount): void {
    lookup.reset();
    navigation.navigate('PortionPicker', { destination, food, amount, inputMethod: 'barcode' });
  }

  const handleHit = useEffectEvent(openPortionPicker);
  useEffect(() => {
    if (result?.status !== 'found' || !history || !isFocused) return;
    handleHit(result.food, getSuggestedAmount(result.food, history));
  }, [result, history, isFocused]);

  if (barcode && result && result.status !== 'found') {
    return (
      <LookupFailureView
        barcode={barcode}
        failure={result.status}
        destination={destination}
        onRetry={() => lookup.start(barcode)}
        onScanLabel={() => onSelectMethod('label', barcode)}
      >
        <Button
          label={t('barcode.scanAnother')}
          icon="barcode-outline"
          variant="text"
          isSmall
          onPress={lookup.reset}
        />
      </LookupFailureView>
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.camera, { minHeight: height * MIN_PREVIEW_HEIGHT_RATIO }]}>
          <CameraPreview
            purpose={t('barcode.purpose')}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={scanner.handleDetection}
            onReady={scanner.handleCameraReady}
            renderOverlay={() =>
              !barcode && (
                <Viewfinder repeatedBarcode={scanner.repeatedBarcode} onRescan={lookup.start} />
              )
            }
          />
          {barcode && <LookupProgress barcode={barcode} onCancel={lookup.reset} />}
        </View>
        <Button
          label={t('barcode.typeCode')}
          icon="keypad-outline"
          variant="secondary"
          onPress={() => {
            lookup.reset();
            setIsTyping(true);
          }}
        />
        {history && (
          <RecentScans
            history={history}
            addedFoodIds={addedFoodIds}
            onSelect={openPortionPicker}
            onQuickAdd={onQuickAdd}
          />
        )}
      </ScrollView>
      {/* Outside the ScrollView, which would take the first tap to dismiss the keyboard. */}
      {isTyping && <BarcodeEntryPanel onSubmit={lookup.start} onClose={() => setIsTyping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  camera: { flexGrow: 1 },
});
