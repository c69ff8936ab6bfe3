import { Children } from 'react';
import { View } from 'react-native';

import Row from './Row';
import { SPACE } from '../../constants/tokens';

/** Children in columns at least `least` wide, on as many lines as that takes. `spans` gives a child more than one. */
export default function Columns({ least, spans = [], children }) {
  return (
    <Row wrap gap="md" align="stretch">
      {Children.map(children, (child, index) => {
        const span = spans[index] ?? 1;
        return (
          <View style={{ flexGrow: span, flexShrink: 1, flexBasis: least * span + SPACE.md * (span - 1) }}>
            {child}
          </View>
        );
      })}
    </Row>
  );
}
