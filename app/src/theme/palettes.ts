export type Tone = 'primary' | 'success' | 'attention' | 'danger' | 'neutral';

export interface Accent {
  fill: string;
  /** Text and icons drawn on `fill`. */
  onFill: string;
  /** Text and icons drawn on `tint`, `surface` or `background`. */
  text: string;
  tint: string;
}

export interface Palette extends Record<Tone, Accent> {
  scheme: 'light' | 'dark';
  background: string;
  surface: string;
  border: string;
  /** Outline of inputs, switches and the tab capsule, which need a contrast ratio of 3. */
  controlBorder: string;
  text: string;
  mutedText: string;
  scrim: string;
}

export const LIGHT_PALETTE: Palette = {
  scheme: 'light',
  background: '#F7F4EC',
  surface: '#FFFFFF',
  border: '#DFDACD',
  controlBorder: '#7F8D8C',
  text: '#14272A',
  mutedText: '#536567',
  scrim: 'rgba(12, 23, 25, 0.5)',
  primary: { fill: '#0B6470', onFill: '#FFFFFF', text: '#0B5F6B', tint: '#DDEEEE' },
  success: { fill: '#2F7434', onFill: '#FFFFFF', text: '#27672C', tint: '#E2F1DD' },
  attention: { fill: '#F0B43C', onFill: '#14272A', text: '#7A5000', tint: '#FBEDCB' },
  danger: { fill: '#B3261E', onFill: '#FFFFFF', text: '#A82219', tint: '#FBE4E0' },
  neutral: { fill: '#536567', onFill: '#FFFFFF', text: '#465759', tint: '#ECE8DD' },
};

export const DARK_PALETTE: Palette = {
  scheme: 'dark',
  background: '#0C1719',
  surface: '#152427',
  border: '#293C40',
  controlBorder: '#5F777A',
  text: '#EEF3F0',
  mutedText: '#9FB3B3',
  scrim: 'rgba(0, 0, 0, 0.65)',
  primary: { fill: '#5CC8D2', onFill: '#0C1719', text: '#7AD5DD', tint: '#14383D' },
  success: { fill: '#86CF7E', onFill: '#0C1719', text: '#97D990', tint: '#1D3822' },
  attention: { fill: '#F0B43C', onFill: '#0C1719', text: '#F4C768', tint: '#3B3015' },
  danger: { fill: '#F28B80', onFill: '#0C1719', text: '#F7A59C', tint: '#43211F' },
  neutral: { fill: '#9FB3B3', onFill: '#0C1719', text: '#B9C8C7', tint: '#223437' },
};
