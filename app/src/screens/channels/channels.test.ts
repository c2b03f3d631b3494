import { appForFile } from '../../../testing/app';

const { standIn, signIn } = appForFile();

test('a phone switches channels on and off, and leaves connecting to the web', async () => {
  const app = await signIn('manager', { link: 'channels' });
  const openURL = jest.spyOn(jest.requireActual('react-native').Linking, 'openURL').mockResolvedValue(true);

  await app.findByText('Connecting a new channel is done on the web.');
  expect(app.queryByRole('button', { name: 'Connect a channel' })).toBeNull();
  await app.press('Open on web');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(`${standIn.url}/app/channels/connect?workspace=`),
  );

  await app.press(/Website/);
  await app.press(/Enabled/, 'switch');
  await app.findByRole('switch', { name: /Enabled/, checked: false });
});
