import { centre } from 'expo-notifications';
import { appForFile } from '../../../testing/app';

const { standIn, launch, signIn } = appForFile();
const TOGGLE = /^New-order notifications/;

beforeEach(() => void Object.assign(centre, { isAllowed: true, shown: [], lastResponse: null }));

async function orderOnline() {
  const manager = await standIn.apiAs('manager');
  const product = (await manager.get('/products')).items.find(({ stock }) => stock > 0);
  const order = await manager.post('/orders', {
    source: 'online',
    items: [{ productId: product.id, qty: 1 }],
  });
  return { ...order, workspaceId: (await manager.get('')).id };
}

const tapAlertOf = ({ id, workspaceId }) =>
  centre.tap({ identifier: id, content: { data: { workspaceId, orderId: id } } });

test('acceptance check 10: an online order raises an alert, whose tap opens it from a cold start, once', async () => {
  const before = await signIn('manager', { link: 'settings' });
  await before.press(TOGGLE, 'switch');
  await before.findByRole('switch', { name: TOGGLE, checked: true });
  const { number } = await orderOnline();
  await before.waitFor(() =>
    expect(centre.shown).toMatchObject([{ content: { title: `New order #${number}` } }]),
  );

  const tapped = await launch({ prepare: () => centre.tap(centre.shown[0]) });
  await tapped.findByText(`Order #${number}`);

  const later = await launch();
  await later.findByRole('tab', { name: 'Overview', selected: true });
  expect(later.queryByText(/^Order( #\d+)?$/)).toBeNull();
});

test('a tap switches to the workspace of its order', async () => {
  const order = await orderOnline();
  const app = await signIn('agent', { workspace: /Empty shop/ });
  await app.findByRole('tab', { name: 'Overview' });
  tapAlertOf(order);
  expect(await app.findByText(`Order #${order.number}`)).toBeOnTheScreen();
});

test('"Order not found" is for an order that is gone, not for a network error', async () => {
  const { workspaceId } = await orderOnline();
  const app = await signIn('agent');
  await app.findByRole('tab', { name: 'Overview' });
  await standIn.setFaults({ offline: true });
  tapAlertOf({ id: '00000000-0000-7000-8000-000000000000', workspaceId });
  await app.findByText(/could not be reached/);
  expect(app.queryByText('Order not found')).toBeNull();

  await standIn.setFaults({ offline: false });
  await app.findByText('Order not found');
  expect(await app.findByRole('tab', { name: 'Orders', selected: true })).toBeOnTheScreen();
});

test('with notifications denied, Settings says so', async () => {
  centre.isAllowed = false;
  const app = await signIn('owner', { link: 'settings' });
  await app.press(TOGGLE, 'switch');
  expect(await app.findByText('Notifications are blocked in system settings')).toBeOnTheScreen();
  expect(app.getByRole('switch', { name: TOGGLE })).not.toBeChecked();
});
