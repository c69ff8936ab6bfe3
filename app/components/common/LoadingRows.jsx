import { View } from 'react-native';

import Panel from './Panel';
import Row from './Row';
import Stack from './Stack';
import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

const WIDTHS = ['62%', '48%', '70%'];

/** The outline of a card of rows, while they load. `bare` leaves out the card, for use inside one. */
export default function LoadingRows({ count = 3, bare }) {
  const { colors } = useTheme();
  const bone = (width, height, borderRadius = CORNER.sm) => (
    <View style={{ width, height, borderRadius, backgroundColor: colors.well }} />
  );
  const rows = Array.from({ length: count }, (_, index) => (
    <Row key={index} gap="md" style={{ padding: SPACE.lg }}>
      {bone(36, 36, CORNER.md)}
      <Stack grow gap="sm">
        {bone(WIDTHS[index % WIDTHS.length], 14)}
        {bone('34%', 10)}
      </Stack>
    </Row>
  ));
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {bare ? rows : <Panel rows>{rows}</Panel>}
    </View>
  );
}
