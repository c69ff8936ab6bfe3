import { SPACE } from '../../constants/tokens';
import { Button } from '../common';

/** The last row of a card that shows only the top of a list. */
export default function MoreRow(props) {
  return <Button small kind="plain" {...props} style={{ margin: SPACE.xs }} />;
}
