import { lens } from 'expo-camera';
import { appForFile } from '../../../testing/app';

const { standIn, signIn } = appForFile();

test('acceptance check 4: with the camera denied, the scanner has its manual field and offers settings', async () => {
  lens.isAllowed = false;
  const app = await signIn('manager', { link: 'scanner' });
  await app.findByRole('button', { name: 'Open settings' });
  expect(app.queryByTestId('camera')).toBeNull();

  app.fireEvent.changeText(app.getByPlaceholderText('Type a barcode or SKU'), ' 12345678 ');
  await app.press('Look up');
  await app.press('Create product with this code');
  expect(await app.findByDisplayValue('12345678')).toBeOnTheScreen();
});

test('a code held before the camera adds one unit to the cart, not thirty', async () => {
  lens.isAllowed = true;
  const manager = await standIn.apiAs('manager');
  for (const name of ['Moss', 'Twine'])
    await manager.post('/products', { name, sku: `${name}1`, priceCents: 500, stock: 50 });
  const app = await signIn('agent', { link: 'pos' });
  await app.press('Start scanning');

  const camera = await app.findByTestId('camera');
  for (let frame = 0; frame < 30; frame += 1) app.fireEvent(camera, 'barcodeScanned', { data: 'Moss1' });
  await app.findByRole('button', { name: 'One more Moss' });
  app.fireEvent(camera, 'barcodeScanned', { data: 'Twine1' });

  await app.findByRole('button', { name: 'Remove Twine' });
  expect(app.getByRole('button', { name: 'Remove Moss' })).toBeOnTheScreen();
});
