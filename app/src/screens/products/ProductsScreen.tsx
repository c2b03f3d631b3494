import { Page } from '../shell/Page';

export function ProductsScreen() {
  return (
    <Page isArea title="Products">
      {null}
    </Page>
  );
}
