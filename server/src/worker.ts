import { startWorker } from './jobs/startWorker';
import { runProcess } from './runProcess';

void runProcess(async dependencies => {
  const worker = await startWorker(dependencies);
  return () => worker.stop();
});
