import { Socket } from 'node:net';
import { json } from 'node:stream/consumers';

import { createServices } from '@akin/app/src/services/createServices';

import { fillBothSlots, findScoreRing } from '../app/comparisonSteps';
import { createConnectedPhone } from '../app/connectedPhone';
import { pressButton, renderApp } from '../app/renderApp';
import { importTestTrack } from '../app/storedComparisons';
import { startHttpServer } from '../server/httpServer';
import { setUpTestServer } from '../server/testServer';

it('opens no network connection to compare two songs', async () => {
  const connect = jest.spyOn(Socket.prototype, 'connect');
  await fillBothSlots(await renderApp());

  await pressButton('Compare');
  await findScoreRing();

  expect(connect).not.toHaveBeenCalled();
});

describe('when signed in', () => {
  const server = setUpTestServer();

  it('sends only fingerprint and durationMs to name a song, with no token', async () => {
    const requests = [];
    const recorder = await startHttpServer(async (request, response) => {
      requests.push({
        url: request.url,
        token: request.headers.authorization,
        body: await json(request),
      });
      response.end('{"status":"none"}');
    });
    const phone = await createConnectedPhone(server, await server.signIn());
    const services = createServices({ ...phone, apiBaseUrl: recorder.url });

    await services
      .identifyTrack(await importTestTrack(services))
      .finally(recorder.close);

    expect(requests).toEqual([
      {
        url: '/identify',
        token: undefined,
        body: {
          fingerprint: expect.stringMatching(/^.{100,20000}$/),
          durationMs: 12_000,
        },
      },
    ]);
  });
});
