import { Page } from '../shell/Page';

export function BillingScreen() {
  return <Page title="Billing status">{null}</Page>;
}
