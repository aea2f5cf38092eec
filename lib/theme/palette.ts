/** A colour that carries meaning: `foreground` for text and icons, `container` behind them, `dot` for marks. */
export interface ToneColors {
  foreground: string;
  container: string;
  dot: string;
}

export type Tone = 'neutral' | 'visit' | 'deadline' | 'publication' | 'payment' | 'danger' | 'wedding';

export interface Palette {
  background: string;
  surface: string;
  outline: string;
  /** Borders of controls, such as an empty checkbox. */
  controlOutline: string;
  pressed: string;
  scrim: string;
  text: string;
  mutedText: string;
  primary: string;
  onPrimary: string;
  tones: Record<Tone, ToneColors>;
}

export type ColorScheme = 'light' | 'dark';

export const PALETTES = {
  light: {
    background: '#F5F6F9',
    surface: '#FFFFFF',
    outline: '#E3E6EC',
    controlOutline: '#8A92A1',
    pressed: '#EEF0F5',
    scrim: '#11131973',
    text: '#171A21',
    mutedText: '#5F6775',
    primary: '#252C3D',
    onPrimary: '#FFFFFF',
    tones: {
      neutral: { foreground: '#555D6B', container: '#EDEFF4', dot: '#8A92A1' },
      visit: { foreground: '#1F62D0', container: '#E8F0FE', dot: '#1F62D0' },
      deadline: { foreground: '#A85400', container: '#FFF1DE', dot: '#F59E0B' },
      publication: { foreground: '#6B45D1', container: '#F0EBFE', dot: '#6B45D1' },
      payment: { foreground: '#12774A', container: '#E4F6EC', dot: '#12774A' },
      danger: { foreground: '#C92A37', container: '#FDEBEC', dot: '#C92A37' },
      wedding: { foreground: '#B92F76', container: '#FDEAF3', dot: '#F472B6' },
    },
  },
  dark: {
    background: '#111319',
    surface: '#1B1E26',
    outline: '#2B303B',
    controlOutline: '#737C8D',
    pressed: '#252933',
    scrim: '#000000A6',
    text: '#EFF1F5',
    mutedText: '#9CA4B2',
    primary: '#E4E8F1',
    onPrimary: '#171A21',
    tones: {
      neutral: { foreground: '#B4BBC7', container: '#282D38', dot: '#737C8D' },
      visit: { foreground: '#86B4FF', container: '#1A2B4A', dot: '#86B4FF' },
      deadline: { foreground: '#FFB85C', container: '#3B2A12', dot: '#F59E0B' },
      publication: { foreground: '#BBA4FF', container: '#2B2350', dot: '#BBA4FF' },
      payment: { foreground: '#63D79C', container: '#14342A', dot: '#63D79C' },
      danger: { foreground: '#FF8A90', container: '#431C21', dot: '#FF8A90' },
      wedding: { foreground: '#FF94C6', container: '#421A31', dot: '#F472B6' },
    },
  },
} as const satisfies Record<ColorScheme, Palette>;

export type ContentColor = 'text' | 'mutedText' | 'primary' | 'onPrimary' | Tone;

export function getContentColor(palette: Palette, color: ContentColor): string {
  const isTone = (name: string): name is Tone => name in palette.tones;
  return isTone(color) ? palette.tones[color].foreground : palette[color];
}
