import { View } from 'react-native';

import AppText from './AppText';
import Initials from './Initials';
import Panel from './Panel';
import Row from './Row';

/** The card that opens a home screen: who is signed in, a `caption` above the name, and `action` for the bell. */
export default function HelloPanel({ name, caption, action, children }) {
  return (
    <Panel>
      <Row gap="md">
        <Initials name={name} size={48} />
        <View style={{ flex: 1, minWidth: 0 }}>
          <AppText variant="small" color="muted" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {name}
          </AppText>
        </View>
        {action}
      </Row>
      {children}
    </Panel>
  );
}
