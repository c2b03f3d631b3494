import * as screens from '../screens/secondaryScreens';

export const secondary = <Name extends keyof typeof screens>(name: Name) => screens[name];

/** A phone has them in its bundle. */
export function loadSecondaryScreens(): void {}
