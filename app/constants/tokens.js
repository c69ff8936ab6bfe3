/** The look, as values. LOOK.md says where each one is used. */

export const SPACE = Object.freeze({ none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 });

export const CORNER = Object.freeze({ sm: 8, md: 12, lg: 16, xl: 20, pill: 999 });

/**
 * `tap` is the least that a thumb needs, `glove` the least for a gloved one, and `column` the widest a page gets. In a
 * window of `desktop` or more, lists and the dashboard take up to `wide`.
 */
export const SIZE = Object.freeze({ tap: 44, glove: 56, column: 720, desktop: 1000, wide: 1400 });

export const TYPE = Object.freeze({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const tone = (tint, border, text) => ({ tint, border, text });

export const LIGHT = Object.freeze({
  dark: false,
  colors: {
    page: '#F3F5F6',
    card: '#FFFFFF',
    well: '#EDF0F2',
    border: '#E2E6E9',
    outline: '#828C93',
    text: '#101517',
    soft: '#49535A',
    muted: '#5F6970',
    accent: '#0A5A5E',
    onAccent: '#FFFFFF',
    action: '#12181A',
    onAction: '#FFFFFF',
    scrim: 'rgba(9, 14, 16, 0.5)',
  },
  tones: {
    success: tone('#E6F6EB', '#B2DFC1', '#0C6E38'),
    warning: tone('#FFF3DF', '#F5D79F', '#8A5000'),
    error: tone('#FDEBEA', '#F6C2BE', '#B3191B'),
    info: tone('#E8F1FD', '#C2D8F7', '#1A53A3'),
    neutral: tone('#EDF0F2', '#DDE2E5', '#49535A'),
    accent: tone('#E0F4F3', '#A6DCD9', '#0A5A5E'),
  },
  shadow: '0 4px 16px rgba(12, 24, 28, 0.06)',
  lift: '0 6px 24px rgba(12, 24, 28, 0.14)',
});

export const DARK = Object.freeze({
  dark: true,
  colors: {
    page: '#0A0D0E',
    card: '#181D1F',
    well: '#232A2D',
    border: '#2B3336',
    outline: '#707B81',
    text: '#F2F5F6',
    soft: '#B6BFC4',
    muted: '#97A2A8',
    accent: '#45D6CC',
    onAccent: '#0A0D0E',
    action: '#F2F5F6',
    onAction: '#101517',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  tones: {
    success: tone('#112D1E', '#1F5236', '#68DB96'),
    warning: tone('#31240E', '#584016', '#F2B963'),
    error: tone('#371718', '#602829', '#FA9490'),
    info: tone('#13233A', '#223F69', '#92BAF7'),
    neutral: tone('#232A2D', '#333C40', '#B6BFC4'),
    accent: tone('#0E2C2C', '#185452', '#45D6CC'),
  },
  shadow: undefined,
  lift: undefined,
});

/** Photos and QR codes need true black and white in either theme. */
export const INK = Object.freeze({ black: '#000000', white: '#FFFFFF' });
