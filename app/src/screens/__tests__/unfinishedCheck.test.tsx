import {
  findResults,
  openCheckForm,
  stallNextUpload,
  startSearch,
} from '@akin/test/app/catalogueSteps';
import {
  createConnectedPhone,
  relaunchApp,
} from '@akin/test/app/connectedPhone';
import { pressButton } from '@akin/test/app/renderApp';
import {
  setUpServerWithWorker,
  suspendSearches,
} from '@akin/test/server/checkServer';
import { act, screen, waitFor } from '@testing-library/react-native';

const server = setUpServerWithWorker();

async function startStalledUpload() {
  const { phone, user } = await openCheckForm(server, 2);
  stallNextUpload(phone);
  await startSearch();
  await screen.findByText('40%');
  return { phone, user };
}

it('shows its upload progress on Home', async () => {
  await startStalledUpload();

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('Uploading – 40%')).toBeOnTheScreen();
});

it('returns the check and keeps the song when the upload is cancelled', async () => {
  const { user } = await startStalledUpload();

  await pressButton('Cancel');

  await waitFor(async () =>
    expect(await user.getAccount()).toMatchObject({ checkBalance: 2 }),
  );
  expect(await screen.findByText('2 checks')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Play Paper Lanterns' }),
  ).toBeOnTheScreen();
});

it('keeps the previous screen when the user leaves during Cancel', async () => {
  const { phone } = await startStalledUpload();
  let finishDeletion = () => {};
  jest
    .spyOn(phone.keyValueStore, 'removeMany')
    .mockReturnValueOnce(new Promise(resolve => (finishDeletion = resolve)));
  await pressButton('Cancel');

  await pressButton('Back');
  await act(async () => finishDeletion());

  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

it('resumes after the app is killed, without a second charge', async () => {
  const { phone, user } = await startStalledUpload();

  await relaunchApp(phone);
  await pressButton(/^Paper Lanterns Catalogue check/);

  expect(await findResults()).toBeOnTheScreen();
  expect(await user.getAccount()).toMatchObject({ checkBalance: 1 });
});

it('waits for its own account when another is signed in', async () => {
  const { phone } = await startStalledUpload();

  await relaunchApp(
    await createConnectedPhone(server, await server.signIn(), phone),
  );
  await pressButton(/^Paper Lanterns Catalogue check/);

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

it('continues on Retry after the connection drops during the search', async () => {
  const resumeSearches = suspendSearches(server);
  const { phone } = await openCheckForm(server);
  await startSearch();
  await screen.findByText('Comparing songs');
  phone.network.setOnline(false);
  await screen.findByText('Needs a connection');

  resumeSearches();
  phone.network.setOnline(true);
  await pressButton('Retry');

  expect(await findResults()).toBeOnTheScreen();
});
