import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './params';

/** For what navigates from outside any screen, such as the rail or a tapped alert. */
export const navigationRef = createNavigationContainerRef<RootParams>();
