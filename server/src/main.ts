import { createServer } from './createServer';
import { runProcess } from './runProcess';

void runProcess(async dependencies => {
  const { HOST, PORT } = dependencies.config;
  const server = await createServer(dependencies);
  await server.listen({ host: HOST, port: PORT });
  return () => server.close();
});
