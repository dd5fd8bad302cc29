import { useEffect } from 'react';
import { useScanQueue } from '../hooks/useScanQueue';
import { refreshStoredRosters } from '../services/roster/rosterQuery';
import { startQueueSync } from '../services/scanQueue/deviceQueues';

/** Runs background work while a user is signed in. It is remounted for each user. */
export function SignedInServices(): null {
  const queue = useScanQueue();
  useEffect(() => {
    void refreshStoredRosters();
    return startQueueSync(queue);
  }, [queue]);
  return null;
}
