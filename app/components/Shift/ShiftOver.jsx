import { useNavigation } from '@react-navigation/native';

import { NothingHere, Page } from '../common';

/** Takes the place of a shift's screen once an admin or the 16-hour rule has ended it. */
export default function ShiftOver() {
  const navigation = useNavigation();
  return (
    <Page centered>
      <NothingHere
        icon="flag"
        title="This shift has ended"
        message="Tracking has stopped. Do a new pre-start before you drive again."
        action={{ label: 'Go to Home', onPress: () => navigation.popToTop() }}
      />
    </Page>
  );
}
