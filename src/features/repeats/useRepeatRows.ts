import { useEffect, useMemo, useState } from 'react';

import { listRepeatRows } from './listRepeatRows';
import { createRepeatItem, type RepeatAnswers, type RepeatItem } from './repeatRow';
import { selectRepeatSources } from './repeatSelectors';
import { readRepeat } from './repeatThunks';
import { createId } from '../../services/createId';
import { useServices } from '../../services/useServices';
import type { RepeatRequest } from '../../shared/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../session/sessionSelectors';

function updateItem(items: RepeatItem[], index: number, fields: Partial<RepeatItem>): RepeatItem[] {
  return items.map(item => (item.index === index ? { ...item, ...fields } : item));
}

/** Reads `requests` one at a time, until the screen closes, and holds the user's answers. */
export function useRepeatRows(requests: readonly RepeatRequest[]) {
  const dispatch = useAppDispatch();
  const { clock, random } = useServices();
  const today = useAppSelector(selectToday);
  const sources = useAppSelector(selectRepeatSources);
  const [items, setItems] = useState(() => requests.map(createRepeatItem));
  const [queue, setQueue] = useState(() => items.filter(item => item.reading.kind === 'pending'));

  const [currentItem] = queue;
  useEffect(() => {
    if (currentItem) {
      void dispatch(readRepeat(currentItem.request)).then(reading => {
        setItems(previous => updateItem(previous, currentItem.index, { reading }));
        setQueue(previous => previous.filter(({ index }) => index !== currentItem.index));
      });
    }
  }, [currentItem, dispatch]);

  const rows = useMemo(
    () =>
      listRepeatRows(items, sources, {
        today,
        timestamp: clock.getNow().getTime(),
        createId: () => createId(random),
      }),
    [clock, items, random, sources, today],
  );

  function setAnswers({ index }: RepeatItem, answers: RepeatAnswers) {
    setItems(previous => updateItem(previous, index, { answers }));
  }

  /** Links usually fail together, as when the phone is offline. */
  function retryFailedItems() {
    const failedItems = rows
      .filter(({ kind }) => kind === 'fetchFailed' || kind === 'rejected')
      .map(row => row.item);
    for (const { index } of failedItems) {
      setItems(previous => updateItem(previous, index, { reading: { kind: 'pending' } }));
    }
    setQueue(previous => [...previous, ...failedItems]);
  }

  return { items, rows, setAnswers, retryFailedItems };
}
