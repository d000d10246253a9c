import { screen } from '@testing-library/react-native';

import { createFixedCatalogue } from '../../dev/server/fixedCatalogue';
import {
  listSavedChecks,
  openCheckForm,
  startSearch,
} from '../app/catalogueSteps';
import { fillBothSlots, findScoreRing } from '../app/comparisonSteps';
import { createConnectedPhone } from '../app/connectedPhone';
import { pressButton, renderApp } from '../app/renderApp';
import { setUpServerWithWorker } from '../server/checkServer';

const server = setUpServerWithWorker();

it('acceptance check 8: offline, a comparison completes and Name songs shows "Needs a connection"', async () => {
  const phone = await createConnectedPhone(server);
  phone.network.setOnline(false);
  await fillBothSlots(await renderApp(phone));

  await pressButton('Compare');
  expect(await findScoreRing()).toBeOnTheScreen();

  await pressButton('Name songs');
  await pressButton('Send the fingerprints');
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

it('acceptance check 9: a failed search is refunded and the balance is back to 1', async () => {
  Object.assign(
    server.dependencies.catalogue,
    createFixedCatalogue({ isFailing: true }),
  );
  const { phone, user } = await openCheckForm(server, 1);

  await startSearch();

  expect(await screen.findByText('Check refunded')).toBeOnTheScreen();
  expect(screen.getByText('Your balance is 1 check.')).toBeOnTheScreen();
  expect(await listSavedChecks(phone)).toMatchObject([{ status: 'refunded' }]);
  expect(await user.getAccount()).toMatchObject({ checkBalance: 1 });
});
