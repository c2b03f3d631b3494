import { Page } from '../shell/Page';

export function ActivityScreen() {
  return <Page title="Activity">{null}</Page>;
}
