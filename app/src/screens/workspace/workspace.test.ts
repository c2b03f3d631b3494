import { appForFile } from '../../../testing/app';

const { standIn, signIn } = appForFile();

test('a phone only displays roles, and sends an owner to the same workspace on the web', async () => {
  const { id } = await (await standIn.apiAs('owner')).get('');
  const app = await signIn('owner', { link: 'members' });
  const openUrl = jest.spyOn(jest.requireActual('react-native').Linking, 'openURL').mockResolvedValue(true);

  await app.findByText('Maya Costa');
  expect(app.getByText('Agent')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /Maya Costa|Invite/ })).toBeNull();

  await app.press('Manage on web');
  expect(openUrl).toHaveBeenCalledWith(`${standIn.url}/app/members?workspace=${id}`);
});
