import { useEffect, useMemo, useState } from 'react';

import { listRepeatRows } from './listRepeatRows';
import {
  createRepeatItem,
  type RepeatAnswers,
  type RepeatItem,
  type RepeatReading,
} from './repeatRow';
import { selectRepeatSources } from './repeatSelectors';
import { readRepeat } from './repeatThunks';
import { useServices } from '../../services/useServices';
import type { RepeatRequest } from '../../shared/navigation/routes';
import { createId } from '../../storage/createId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../runtime/runtimeSelectors';

/** Reads `requests` one at a time, until the screen closes, and holds the user's answers. */
export function useRepeatRows(requests: readonly RepeatRequest[]) {
  const dispatch = useAppDispatch();
  const { clock, random } = useServices();
  const today = useAppSelector(selectToday);
  const sources = useAppSelector(selectRepeatSources);
  const [items, setItems] = useState(() => requests.map(createRepeatItem));
  const [queue, setQueue] = useState(() => items.filter(item => item.reading.kind === 'pending'));
  const [readCount, setReadCount] = useState(0);

  // Every change of `items` matches all of them again, so the readings are applied together.
  useEffect(() => {
    let isCancelled = false;
    async function readQueue() {
      const readings = new Map<number, RepeatReading>();
      for (const { index, request } of queue) {
        setReadCount(readings.size);
        readings.set(index, await dispatch(readRepeat(request)));
        if (isCancelled) {
          return;
        }
      }
      setItems(previous =>
        previous.map(item => ({ ...item, reading: readings.get(item.index) ?? item.reading })),
      );
    }
    void readQueue();
    return () => {
      isCancelled = true;
    };
  }, [queue, dispatch]);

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
    setItems(previous =>
      previous.map(item => (item.index === index ? { ...item, answers } : item)),
    );
  }

  /** Links usually fail together, as when the phone is offline. */
  function retryFailedItems() {
    const failedItems = rows
      .filter(({ kind }) => kind === 'fetchFailed' || kind === 'rejected')
      .map(row => row.item);
    setItems(
      items.map(item =>
        failedItems.includes(item) ? { ...item, reading: { kind: 'pending' } } : item,
      ),
    );
    setQueue(failedItems);
    setReadCount(0);
  }

  const progress = { readCount, totalCount: queue.length };
  return { items, rows, progress, setAnswers, retryFailedItems };
}
