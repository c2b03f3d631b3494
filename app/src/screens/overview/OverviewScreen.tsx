import { Page } from '../shell/Page';

export function OverviewScreen() {
  return (
    <Page isArea title="Overview">
      {null}
    </Page>
  );
}
