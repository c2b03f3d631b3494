import type { ScreenSpec } from '../../navigation/params';
import { ApiKeysScreen } from './ApiKeysScreen';

export const webOrderScreens: Record<'ApiKeys', ScreenSpec> = {
  ApiKeys: {
    path: 'api-keys',
    title: 'API keys',
    component: ApiKeysScreen,
    permission: 'apiKeys.manage',
    menu: { group: 'Shop', icon: 'key-outline' },
  },
};
