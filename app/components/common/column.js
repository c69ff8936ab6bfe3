import { SIZE, SPACE } from '../../constants/tokens';

/** The page's margins, and its greatest width on a desk. */
export const COLUMN = Object.freeze({
  width: '100%',
  maxWidth: SIZE.column,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
});
