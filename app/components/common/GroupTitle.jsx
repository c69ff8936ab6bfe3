import AppText from './AppText';
import { SPACE } from '../../constants/tokens';

/** The small heading above a card or a day of rows. */
export default function GroupTitle({ children }) {
  return (
    <AppText role="heading" variant="label" color="soft" style={{ paddingHorizontal: SPACE.xs, marginTop: SPACE.sm }}>
      {children}
    </AppText>
  );
}
