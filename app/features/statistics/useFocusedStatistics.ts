import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Statistics } from '../../../domain/statistics';
import { useStores } from '../../../hooks/useStores';

/** Follows the store only while the screen is focused, so that answers in a quiz do not redraw it. */
export function useFocusedStatistics(): Statistics {
  const { statisticsStore } = useStores();
  const [statistics, setStatistics] = useState(statisticsStore.getState().statistics);
  useFocusEffect(
    useCallback(() => {
      setStatistics(statisticsStore.getState().statistics);
      return statisticsStore.subscribe((state) => setStatistics(state.statistics));
    }, [statisticsStore]),
  );
  return statistics;
}
