import { spacedPhone } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import useDialer from '../../hooks/common/useDialer';
import useSession from '../../hooks/common/useSession';
import { useAllMembers } from '../../hooks/setup/useSetupReads';
import { ListRow, Panel } from '../common';

function Links({ defect: { prestart_id, shift_id }, children }) {
  const navigation = useNavigation();
  const hasRecord = Boolean(prestart_id ?? shift_id);
  if (!hasRecord && !children) return null;
  return (
    <Panel rows>
      {children}
      {hasRecord && (
        <ListRow
          icon={prestart_id ? 'clipboard-outline' : 'speedometer-outline'}
          title={prestart_id ? 'Open the pre-start' : 'Open the shift'}
          onPress={() =>
            navigation.navigate('RecordDetail', prestart_id ? { prestartId: prestart_id } : { shiftId: shift_id })
          }
        />
      )}
    </Panel>
  );
}

function AdminLinks({ defect }) {
  const { member } = useSession();
  const call = useDialer();
  const navigation = useNavigation();
  const { driver_id } = defect.repeats?.at(-1) ?? defect;
  const driver = useAllMembers().data?.find(({ id }) => id === driver_id && id !== member.id);
  return (
    <Links defect={defect}>
      {Boolean(driver?.phone) && (
        <ListRow
          icon="call-outline"
          title={`Call ${driver.display_name}`}
          subtitle={spacedPhone(driver.phone)}
          onPress={() => call(driver.phone)}
        />
      )}
      <ListRow
        icon="truck"
        title="Open the vehicle"
        onPress={() => navigation.navigate('VehicleDetail', { id: defect.vehicle_id })}
      />
    </Links>
  );
}

/** The record that a fault came from, and for an admin its vehicle and a call to whoever reported it last. */
export default function DefectLinks({ defect }) {
  return useSession().isAdmin ? <AdminLinks defect={defect} /> : <Links defect={defect} />;
}
