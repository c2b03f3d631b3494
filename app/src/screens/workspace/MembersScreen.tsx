import { Page } from '../shell/Page';

export function MembersScreen() {
  return <Page title="Members">{null}</Page>;
}
