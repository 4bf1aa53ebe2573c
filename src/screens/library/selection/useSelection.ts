import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `ids` selected. */
  select(ids: readonly string[]): void;
  /** Also enters selection mode. */
  toggle(id: string): void;
  exit(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const select = useCallback((ids: readonly string[]) => setSelectedIds(new Set(ids)), []);
  const exit = useCallback(() => setSelectedIds(null), []);
  const toggle = useCallback((id: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const isSelecting = selectedIds !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        exit();
        return true;
      });
      return () => subscription.remove();
    }, [exit, isSelecting]),
  );

  return { selectedIds, select, toggle, exit };
}
