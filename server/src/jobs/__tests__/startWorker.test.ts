import { setUpTestServer } from '../../../../test/server/testServer';
import { startWorker } from '../startWorker';

const server = setUpTestServer();

it('deletes only expired sessions in its clean-up job', async () => {
  const activeUser = await server.signIn();
  const expiredUser = await server.signIn();
  await server.expireSessions(expiredUser.userId);
  const worker = await startWorker(server.dependencies);
  const completion = new Promise(resolve => {
    worker.events.on('job:complete', ({ job }) => {
      if (job.task_identifier === 'delete_expired_credentials') {
        resolve(job);
      }
    });
  });

  await worker.addJob('delete_expired_credentials');
  await completion;
  await worker.stop();

  expect(
    await server.database.selectFrom('sessions').select('accountId').execute(),
  ).toEqual([{ accountId: activeUser.userId }]);
});
