const sharedColors = {
  'accent-fill': '#1677D2',
  /** Text and icons on a filled accent or tally colour, and over video. */
  'on-fill': '#FFFFFF',
  /** Text on `key` and on `preview`. */
  'on-key': '#0B0F15',
  key: '#F2F6FB',
  'key-shade': '#BAC6D6',
  program: '#F5333F',
  'program-fill': '#D91F2B',
  preview: '#22C55E',
  caution: '#F5B83D',
  /** The mixer's groups. */
  'group-a': '#B18CFF',
  'group-b': '#3CCFCF',
  'group-c': '#FF9F68',
  'group-d': '#F48FD0',
  video: '#05070A',
  'video-muted': '#B4BFCE',
  scrim: 'rgba(5, 7, 10, 0.68)',
  /** Outlines a `scrim` control, which would vanish over a black picture. */
  'on-video-border': 'rgba(255, 255, 255, 0.16)',
  viewfinder: '#1E3049',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F7FCFF',
  surface: '#FFFFFF',
  control: '#EEF5FC',
  /** Recessed areas: fields, tracks and readouts. */
  inset: '#FFFFFF',
  border: '#DDE8F4',
  text: '#17191C',
  muted: '#59616D',
  accent: '#1268BA',
  'accent-soft': '#EAF5FF',
  success: '#15803D',
  'success-soft': '#E8F7EE',
  warning: '#92600F',
  'warning-soft': '#FFF6E0',
  danger: '#C62828',
  'danger-soft': '#FDEEEE',
  backdrop: 'rgba(23, 35, 56, 0.4)',
  'tab-bar': '#F8FCFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B0F15',
  surface: '#141A23',
  control: '#1D2530',
  inset: '#0B0F15',
  border: '#27313F',
  text: '#F2F6FB',
  muted: '#93A0B2',
  accent: '#3D9BF0',
  'accent-soft': '#15304C',
  success: '#22C55E',
  'success-soft': '#12301F',
  warning: '#F5B83D',
  'warning-soft': '#352B14',
  danger: '#FF6B72',
  'danger-soft': '#38191F',
  backdrop: 'rgba(2, 4, 7, 0.62)',
  'tab-bar': '#141A23',
};

export const PAGE_GRADIENT = ['#FFFCF7', '#F7FCFF', '#EFF8FF', '#FBFAEC'];

/** Offered for colour sources and titles, by the key of their name. */
export const SWATCHES = {
  blue: '#1677D2',
  violet: '#7C4DFF',
  red: '#D91F2B',
  green: '#16A34A',
  teal: '#0E7490',
  white: '#FFFFFF',
  navy: '#101B33',
};

/** Behind a title in its editor, where the video will be. */
export const TITLE_PREVIEW_GRADIENT = ['#5C6C84', '#323E52', '#232C3B'];

/** Top and bottom colours of the scenes in the empty Documents picture. */
export const ILLUSTRATION_GRADIENTS = {
  studio: ['#073652', '#11819C'],
  lectern: ['#432615', '#B8692B'],
  stage: ['#21164F', '#7D2E80'],
  crowd: ['#2B3270', '#DB6F6C'],
} as const;
