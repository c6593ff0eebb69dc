import type { GalleryItem } from '@everyroll/contract/gallery';
import type { Media } from '@everyroll/contract/media';
import { useFocusEffect } from '@react-navigation/native';
import { xorBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useMediaRemovals } from '@/hooks/use-media-removals';

const getId = (item: Media) => item.id;

/** Holds whole items, because the feed drops those that are far from the screen. */
export function useSelection() {
  // Null outside selection mode.
  const [selectedItems, setItems] = useState<Media[] | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const isActive = selectedItems !== null;

  useMediaRemovals((removedIds) =>
    setItems((items) => items && items.filter(({ id }) => !removedIds.includes(id))),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setItems(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  const actions = useMemo(
    () => ({
      setItems: (items: Media[]) => setItems(items),
      toggleItem: (item: GalleryItem) => setItems((items) => xorBy(items ?? [], [item], getId)),
      setIsDragging,
      startSelection: () => setItems([]),
      endSelection: () => setItems(null),
    }),
    [],
  );

  return useMemo(() => {
    const items = selectedItems ?? [];
    return { ...actions, isActive, isDragging, items, ids: new Set(items.map(getId)) };
  }, [actions, isActive, isDragging, selectedItems]);
}

export type Selection = ReturnType<typeof useSelection>;
