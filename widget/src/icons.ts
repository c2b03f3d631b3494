/** Outlines on a grid of 24. */
export const ICONS = {
  chat: 'M12 3.5a8.5 8.5 0 0 0-7.4 12.7L3.5 20.5l4.3-1.1A8.5 8.5 0 1 0 12 3.5Z',
  close: 'M6 6l12 12M18 6 6 18',
  send: 'M12 19V5M6 11l6-6 6 6',
  attach: 'M9.5 9v7a2.5 2.5 0 0 0 5 0V7a4 4 0 0 0-8 0v9a5.5 5.5 0 0 0 11 0V9',
  file: 'M13 3H7a1 1 0 0 0-1 1v16a1 1 0 0 0 1 1h10a1 1 0 0 0 1-1V8l-5-5v5h5',
};
