import { run, type Runner } from 'graphile-worker';
import { z } from 'zod';

import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';
import { refundExpiredChecks } from '../checks/checks';
import { runSearch } from '../checks/runSearch';
import { deleteOrphanedUploadFiles } from '../checks/uploadFiles';
import type { Dependencies } from '../dependencies';
import {
  applyStoreRefunds,
  refreshDuePurchases,
} from '../purchases/reconciliation';
import { getQueueOptions } from './queueOptions';

const JOB_CONCURRENCY = 4;

/** A failed run is not retried (`max=1`), because the next run repeats its work. */
const CRONTAB = `
* * * * * refund_expired_checks ?max=1
* * * * * delete_orphaned_uploads ?max=1
*/5 * * * * refresh_due_purchases ?max=1
*/15 * * * * apply_store_refunds ?max=1
0 * * * * delete_expired_credentials ?max=1
`;

const searchPayloadSchema = z.object({ checkId: z.uuid() });

/** Starts the job worker. Each scheduled job runs on one of the running workers. */
export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...getQueueOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      search_catalogue: payload =>
        runSearch(dependencies, searchPayloadSchema.parse(payload).checkId),
      refund_expired_checks: () => refundExpiredChecks(dependencies),
      delete_orphaned_uploads: () => deleteOrphanedUploadFiles(dependencies),
      refresh_due_purchases: () => refreshDuePurchases(dependencies),
      apply_store_refunds: () => applyStoreRefunds(dependencies),
      delete_expired_credentials: () =>
        deleteExpiredCredentials(dependencies.database),
    },
  });
}
