import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Tint {
  /** Labels and icons. */
  text: string;
  /** Rings, bars and lines. */
  graphic: string;
  /** Backgrounds. */
  subtle: string;
}

function createStatusTints(colors: Colors) {
  const createTint = (text: string, subtle: string): Tint => ({ text, graphic: text, subtle });
  return {
    accent: createTint(colors.accentText, colors.accentSubtle),
    danger: createTint(colors.danger, colors.dangerSubtle),
    neutral: createTint(colors.textSecondary, colors.surfaceMuted),
    success: createTint(colors.success, colors.successSubtle),
    warning: createTint(colors.warning, colors.warningSubtle),
  };
}

export const LIGHT_TINTS = {
  ...createStatusTints(LIGHT_COLORS),
  metals: { text: '#7C5804', graphic: '#A57501', subtle: '#F5EAD7' },
  zakat: { text: '#057051', graphic: '#11956C', subtle: '#DDF1E7' },
  currency: { text: '#016D71', graphic: '#039096', subtle: '#DAF0F1' },
  water: { text: '#00649B', graphic: '#0986CC', subtle: '#DCEEFD' },
  habits: { text: '#9B3E02', graphic: '#C75A1E', subtle: '#FEE5DA' },
  vehicles: { text: '#49599E', graphic: '#6679C7', subtle: '#E5EBFC' },
  units: { text: '#6E4C92', graphic: '#906AB8', subtle: '#EFE7F9' },
  codes: { text: '#834773', graphic: '#A86495', subtle: '#F5E6F0' },
  files: { text: '#356096', graphic: '#5081BE', subtle: '#E2ECFA' },
  cleaner: { text: '#287038', graphic: '#459253', subtle: '#E1F0E2' },
  archives: { text: '#825325', graphic: '#A77140', subtle: '#F5E9DF' },
  installedApps: { text: '#556816', graphic: '#738933', subtle: '#E8EEDD' },
  deviceInfo: { text: '#476374', graphic: '#638497', subtle: '#E5ECF1' },
  appPermissions: { text: '#5D539A', graphic: '#7C71C3', subtle: '#EAE9FB' },
};

export type TintName = keyof typeof LIGHT_TINTS;

export const DARK_TINTS: Record<TintName, Tint> = {
  ...createStatusTints(DARK_COLORS),
  metals: { text: '#E8B966', graphic: '#D29E39', subtle: '#3A2D15' },
  zakat: { text: '#7CD6B0', graphic: '#54BF95', subtle: '#1B352A' },
  currency: { text: '#6BD4DA', graphic: '#38BCC3', subtle: '#173536' },
  water: { text: '#84C9FE', graphic: '#4FB0F6', subtle: '#1A3244' },
  habits: { text: '#FFA982', graphic: '#F38652', subtle: '#43271A' },
  vehicles: { text: '#ACBEFE', graphic: '#8EA3F1', subtle: '#282E42' },
  units: { text: '#D0B0F7', graphic: '#B994E3', subtle: '#332A3E' },
  codes: { text: '#E9AAD6', graphic: '#D28EBE', subtle: '#3A2935' },
  files: { text: '#99C4FC', graphic: '#7AABE8', subtle: '#243040' },
  cleaner: { text: '#92D49B', graphic: '#72BC7D', subtle: '#223424' },
  archives: { text: '#E7B68B', graphic: '#D19B6B', subtle: '#3A2C20' },
  installedApps: { text: '#B6CB83', graphic: '#9CB361', subtle: '#2C321D' },
  deviceInfo: { text: '#A9C6D8', graphic: '#8DADC1', subtle: '#283036' },
  appPermissions: { text: '#BDB7FE', graphic: '#A49BED', subtle: '#2E2C41' },
};
