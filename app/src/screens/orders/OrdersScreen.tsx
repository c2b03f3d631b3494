import { Page } from '../shell/Page';

export function OrdersScreen() {
  return (
    <Page isArea title="Orders">
      {null}
    </Page>
  );
}
