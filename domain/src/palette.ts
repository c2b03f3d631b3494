/**
 * The colours that the app's theme, the hosted pages and the chat widget share. Amber means team-only
 * or needs attention, sage means AI or done, rust means failed. Text keeps 4.5:1 on its grounds.
 */
const light = {
  page: '#FFFFFF',
  card: '#FAFAFA',
  field: '#F5F5F5',
  raised: '#F0F0F0',
  pressed: '#EDEDED',
  ink: '#0A0A0A',
  muted: '#666666',
  faint: '#666666',
  divider: '#E5E5E5',
  edge: '#8E8E8E',
  amber: '#A2590F',
  amberWash: '#FCF0E3',
  sage: '#656F56',
  sageWash: '#EDEFEA',
  rust: '#B4491E',
  rustWash: '#FAE8E1',
  brand: '#EFA04E',
  onBrand: '#0A0A0A',
  scrim: '#00000099',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#242424',
  card: '#2A2A2A',
  field: '#2A2A2A',
  raised: '#303030',
  pressed: '#383838',
  ink: '#E5E5E5',
  muted: '#B8B8B8',
  faint: '#A1A1A1',
  divider: '#333333',
  edge: '#737373',
  amber: '#EFA04E',
  amberWash: '#40352A',
  sage: '#9AA58A',
  sageWash: '#333530',
  rust: '#E58962',
  rustWash: '#3E2F28',
};

export const palettes = { light, dark };
