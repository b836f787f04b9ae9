export interface Variant {
  name: string;
  platform: 'android' | 'ios';
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale: number;
  runsAxe?: boolean;
}

const usual = {
  platform: 'android',
  width: 390,
  height: 844,
  colorScheme: 'light',
  textScale: 1,
} as const;
const small = { width: 320, height: 568 };

// Chromium rereads a container query's rems only on a resize, so large text sits between other widths.
export const VARIANTS: Variant[] = [
  { ...usual, name: 'light', runsAxe: true },
  { ...usual, name: 'dark', colorScheme: 'dark', runsAxe: true },
  { ...usual, name: 'tall', height: 1500 },

  { ...usual, name: 'large-text', width: 320, height: 1100, textScale: 2 },
  { ...usual, name: 'desktop', width: 1280, height: 800 },
  { ...usual, ...small, name: 'small' },
  { ...usual, name: 'ios-light', platform: 'ios' },
  { ...usual, ...small, name: 'ios-dark', platform: 'ios', colorScheme: 'dark' },
];
