const tint = (ground, ink) => ({ ground, ink });

export const lightTheme = {
  dark: false,
  colors: {
    // `brand` fills headers and buttons; `accent` is the same teal as text on a page or card.
    brand: '#0D6B63',
    brandDeep: '#094A45',
    onBrand: '#FFFFFF',
    accent: '#0D6B63',
    boost: '#C2470A',
    boostDeep: '#8F3407',
    boostText: '#B23F06',
    danger: '#B3261E',
    page: '#F6F3EE',
    card: '#FFFFFF',
    line: '#E4DFD6',
    outline: '#8A919B',
    text: '#18212B',
    muted: '#5B6470',
    scrim: 'rgba(12, 18, 24, 0.55)',
    // The same in both themes: scanners want dark on light, and photos need a dark veil.
    paper: '#FFFFFF',
    ink: '#18212B',
    veil: 'rgba(12, 18, 24, 0.72)',
    mapGround: '#E9EFEB',
    mapBand: 'rgba(13, 107, 99, 0.06)',
    mapRing: '#86AEA8',
    you: '#1D5FD6',
  },
  tints: {
    teal: tint('#DCF0ED', '#0D6B63'),
    orange: tint('#FFE9D9', '#A63B06'),
    indigo: tint('#E4E6FB', '#4046A8'),
    gold: tint('#F6EBCB', '#7A5A08'),
    blue: tint('#DCECF9', '#1B5E97'),
    green: tint('#E0F2DA', '#2B6B1F'),
    red: tint('#FDE1E1', '#AE2A26'),
    purple: tint('#F2E2F6', '#7E3594'),
    grey: tint('#ECE8E1', '#525B66'),
  },
  shadows: {
    card: '0 2px 8px rgba(24, 33, 43, 0.07)',
    raised: '0 3px 10px rgba(24, 33, 43, 0.2)',
    float: '0 6px 16px rgba(13, 107, 99, 0.22)',
  },
};

export const darkTheme = {
  dark: true,
  colors: {
    ...lightTheme.colors,
    brand: '#11665F',
    brandDeep: '#0A423E',
    accent: '#66D1C5',
    boostText: '#FFA770',
    danger: '#FF9C94',
    page: '#0F1519',
    card: '#1A2329',
    line: '#2C3840',
    outline: '#6B7883',
    text: '#EDF1F3',
    muted: '#A2AEB8',
    scrim: 'rgba(0, 0, 0, 0.65)',
    mapGround: '#121D1F',
    mapBand: 'rgba(102, 209, 197, 0.05)',
    mapRing: '#3F6E69',
    you: '#6AA5FF',
  },
  tints: {
    teal: tint('#143835', '#7FDDD2'),
    orange: tint('#43240F', '#FFB385'),
    indigo: tint('#262A52', '#B4B9FF'),
    gold: tint('#3A3013', '#EBCB72'),
    blue: tint('#16324A', '#93C9F7'),
    green: tint('#1E3719', '#A2DC93'),
    red: tint('#46201F', '#FFA9A4'),
    purple: tint('#3A2143', '#E2ABF2'),
    grey: tint('#27323A', '#B7C1C9'),
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.25)',
    raised: '0 3px 10px rgba(0, 0, 0, 0.5)',
    float: '0 6px 16px rgba(0, 0, 0, 0.4)',
  },
};

export const fonts = {
  regular: 'Montserrat_500Medium',
  strong: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typeScale = {
  display: face(fonts.bold, 30, 38),
  title: face(fonts.bold, 20, 26),
  heading: face(fonts.bold, 16, 22),
  price: face(fonts.bold, 15, 20),
  strong: face(fonts.strong, 14, 20),
  body: face(fonts.regular, 14, 21),
  label: face(fonts.strong, 13, 18),
  small: face(fonts.regular, 12, 18),
  tag: face(fonts.strong, 12, 16),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 };

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
