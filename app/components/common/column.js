import { createContext } from 'react';

import { SIZE, SPACE } from '../../constants/tokens';

/** The page's margins, and its greatest width. */
export const COLUMN = Object.freeze({
  width: '100%',
  maxWidth: SIZE.column,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
});

export const WIDE_COLUMN = Object.freeze({ ...COLUMN, maxWidth: SIZE.wide });

/** True inside a list that has a desktop's width, where each row takes one line. */
export const WideListContext = createContext(false);
