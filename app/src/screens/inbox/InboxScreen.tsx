import { Page } from '../shell/Page';

export function InboxScreen() {
  return (
    <Page isArea title="Inbox">
      {null}
    </Page>
  );
}
