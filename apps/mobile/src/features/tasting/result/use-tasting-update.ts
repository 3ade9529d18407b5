import type { Moment } from '@coach/core/calendar';
import type { Tasting } from '@coach/core/tasting';
import { useCallback } from 'react';
import { getNow } from '../../../services/clock';
import { useDatabase } from '../../../store/context';
import { tastings } from '../../../store/tastings';
import { showSaveError } from '../../../ui/toast';

export function useTastingUpdate(id: string) {
  const database = useDatabase();
  return useCallback(
    (getNext: (current: Tasting, now: Moment) => Tasting) => {
      tastings
        .updateRecord(database, id, (current) => getNext(current, getNow()))
        .catch(showSaveError);
    },
    [database, id],
  );
}
