/** Channels are connected and corrected on the web, so a phone has none of those screens. */
export const webScreens = {};
