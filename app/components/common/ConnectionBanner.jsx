import { WORDS } from '@prestart/domain';
import { View } from 'react-native';

import { COLUMN } from './column';
import Notice from './Notice';
import Pill from './Pill';
import { SPACE } from '../../constants/tokens';
import useConnection from '../../hooks/common/useConnection';

/** Says when there is no connection, or the phone can't save. It takes its own room, so it never covers a control. */
export default function ConnectionBanner() {
  const { offline, storageFailed } = useConnection();
  if (!offline && !storageFailed) return null;
  return (
    <View aria-live="polite" style={[COLUMN, { gap: SPACE.xs, paddingTop: SPACE.xs }]}>
      {offline && (
        <Pill
          tone="warning"
          icon="cloud-offline"
          label={WORDS.offline}
          style={{ alignSelf: 'center', paddingHorizontal: SPACE.md }}
        />
      )}
      {storageFailed && (
        <Notice tone="error" title="This phone could not save" message="Free up some storage, then try again." />
      )}
    </View>
  );
}
