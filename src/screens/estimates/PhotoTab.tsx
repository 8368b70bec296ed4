import type { ReactElement } from 'react';
import { useMainNavigation } from '@/navigation/routes';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { ImageTab } from './ImageTab';

export function PhotoTab({ destination, onSelectMethod }: MethodTabProps): ReactElement {
  const navigation = useMainNavigation();
  return (
    <ImageTab
      kind="photo"
      destination={destination}
      onSelectMethod={onSelectMethod}
      onReady={(estimate, { uri }) =>
        navigation.navigate('Review', { destination, estimate, photoUri: uri })
      }
      onEnterManually={() => navigation.navigate('QuickEntry', { destination, kcal: 0 })}
    />
  );
}
