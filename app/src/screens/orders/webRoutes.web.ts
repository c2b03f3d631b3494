import type { ScreenSpec } from '../../navigation/params';
import { secondary } from '../../navigation/secondary.web';

export const webOrderScreens: Record<'ApiKeys', ScreenSpec> = {
  ApiKeys: {
    path: 'api-keys',
    title: 'API keys',
    component: secondary('ApiKeysScreen'),
    permission: 'apiKeys.manage',
    menu: { group: 'Shop', icon: 'key-outline' },
  },
};
