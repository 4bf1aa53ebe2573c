import type { Base } from '../sequence/iupac';
import type { Settings } from '../settings/settings';

interface ChannelPalette {
  light: Record<Base, string>;
  dark: Record<Base, string>;
  /** SVG `stroke-dasharray` values. A channel without one is drawn solid. */
  dashes: Partial<Record<Base, string>>;
}

export const CHANNEL_PALETTES: Record<Settings['channelPalette'], ChannelPalette> = {
  standard: {
    light: { A: '#0A7C44', C: '#1565D3', G: '#1B1F27', T: '#CB2431' },
    dark: { A: '#3DD68C', C: '#5AAEFF', G: '#E9ECF2', T: '#FF6B74' },
    dashes: {},
  },
  colorBlind: {
    light: { A: '#9A5B00', C: '#0068B0', G: '#1B1F27', T: '#B02E7C' },
    dark: { A: '#F0C23C', C: '#56B4E9', G: '#E9ECF2', T: '#F07DBB' },
    dashes: { C: '7 3', G: '1.5 3', T: '8 3 1.5 3' },
  },
};
