import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/base';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalData';

export function FavoriteButton({ foodId }: { foodId: string }): ReactElement {
  const { t } = useTranslation();
  const favoriteIds = useLocalQuery(['favoriteIds'], ({ foods }) => foods.getFavoriteIds());
  const isFavorite = favoriteIds?.includes(foodId) ?? false;
  const toggleFavorite = useLocalMutation(({ foods }) => foods.setFavorite(foodId, !isFavorite));

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'primary' : 'textSecondary'}
      label={t(isFavorite ? 'portion.removeFavorite' : 'portion.addFavorite')}
      onPress={() => toggleFavorite.mutate()}
    />
  );
}
