const sharedColors = {
  heroGradient: ['#1976D2', '#0D47A1'],
  onHero: '#FFFFFF',
  onHeroFaint: 'rgba(255, 255, 255, 0.28)',
  destructive: '#D32F2F',
  onDestructive: '#FFFFFF',
  transparent: 'transparent',
  shadow: '#000000',
  scrim: '#000000',
};

const heroTone = { fill: 'rgba(255, 255, 255, 0.14)', text: '#FFFFFF', accent: '#FFFFFF' };

// In a tone, `text` has 4.5:1 contrast on `fill`. `accent` is for bars and borders.
export const lightTones = {
  neutral: { fill: '#F0F3F7', text: '#5F6368', accent: '#80868B' },
  danger: { fill: '#FFEBEE', text: '#B71C1C', accent: '#D32F2F' },
  warning: { fill: '#FFF3E0', text: '#9A4200', accent: '#F57C00' },
  success: { fill: '#E8F5E8', text: '#1B5E20', accent: '#388E3C' },
  info: { fill: '#E3F2FD', text: '#0D47A1', accent: '#1976D2' },
  early: { fill: '#E0F2F1', text: '#00695C', accent: '#00897B' },
  day: { fill: '#E3F2FD', text: '#0D47A1', accent: '#1976D2' },
  late: { fill: '#F3E5F5', text: '#6A1B9A', accent: '#6A1B9A' },
  night: { fill: '#303F9F', text: '#FFFFFF', accent: '#303F9F' },
  hero: heroTone,
};

export const darkTones = {
  neutral: { fill: '#2D2D2D', text: '#B4B7BB', accent: '#8A8D91' },
  danger: { fill: '#4A1616', text: '#FFB4AB', accent: '#EF5350' },
  warning: { fill: '#43290A', text: '#FFCC80', accent: '#F57C00' },
  success: { fill: '#17351B', text: '#A5D6A7', accent: '#43A047' },
  info: { fill: '#12365C', text: '#D6E9FF', accent: '#90CAF9' },
  early: { fill: '#0F3632', text: '#80CBC4', accent: '#4DB6AC' },
  day: { fill: '#12365C', text: '#D6E9FF', accent: '#90CAF9' },
  late: { fill: '#3A1F47', text: '#E1BEE7', accent: '#CE93D8' },
  night: { fill: '#3F51B5', text: '#FFFFFF', accent: '#7986CB' },
  hero: heroTone,
};

function getContainerColors({ info, warning, danger }) {
  return {
    primaryContainer: info.fill,
    onPrimaryContainer: info.text,
    secondaryContainer: info.fill,
    onSecondaryContainer: info.text,
    tertiaryContainer: warning.fill,
    onTertiaryContainer: warning.text,
    errorContainer: danger.fill,
    onErrorContainer: danger.text,
  };
}

function getElevationColors(surfaceColor, raisedColor) {
  return {
    level0: 'transparent',
    level1: surfaceColor,
    level2: raisedColor,
    level3: raisedColor,
    level4: raisedColor,
    level5: raisedColor,
  };
}

export const lightColors = {
  ...sharedColors,
  ...getContainerColors(lightTones),
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  secondary: '#1976D2',
  onSecondary: '#FFFFFF',
  tertiary: '#9A4200',
  onTertiary: '#FFFFFF',
  error: '#C62828',
  onError: '#FFFFFF',
  link: '#0D47A1',
  background: '#F4F6F9',
  backgroundGradient: ['#FFFFFF', '#F4F6F9'],
  onBackground: '#1A1A1A',
  surface: '#FFFFFF',
  onSurface: '#1A1A1A',
  surfaceVariant: '#F0F3F7',
  onSurfaceVariant: '#5F6368',
  surfaceDisabled: 'rgba(26, 26, 26, 0.1)',
  onSurfaceDisabled: 'rgba(26, 26, 26, 0.42)',
  outline: '#80868B',
  outlineVariant: '#DADCE0',
  separator: '#E8EAED',
  track: '#E9EDF2',
  inverseSurface: '#2D2D2D',
  inverseOnSurface: '#F4F6F9',
  inversePrimary: '#90CAF9',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  elevation: getElevationColors('#FFFFFF', '#FFFFFF'),
};

export const darkColors = {
  ...sharedColors,
  ...getContainerColors(darkTones),
  primary: '#90CAF9',
  onPrimary: '#0D47A1',
  secondary: '#90CAF9',
  onSecondary: '#0D47A1',
  tertiary: '#FFCC80',
  onTertiary: '#43290A',
  error: '#FFB4AB',
  onError: '#4A1616',
  link: '#90CAF9',
  background: '#121212',
  backgroundGradient: ['#1F1F1F', '#121212'],
  onBackground: '#E8E8E8',
  surface: '#1F1F1F',
  onSurface: '#E8E8E8',
  surfaceVariant: '#2D2D2D',
  onSurfaceVariant: '#B4B7BB',
  surfaceDisabled: 'rgba(232, 232, 232, 0.12)',
  onSurfaceDisabled: 'rgba(232, 232, 232, 0.42)',
  outline: '#8A8D91',
  outlineVariant: '#404040',
  separator: '#333333',
  track: '#333333',
  inverseSurface: '#E8E8E8',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#0D47A1',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  elevation: getElevationColors('#1F1F1F', '#2D2D2D'),
};
