import { MINUTE } from '@prestart/domain';

import { SHIFT_FORM } from '../../redux/draftsSlice';
import { doCheck, saveFault, shiftOf } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

rigTest(
  'while the server has no room, photos and points wait without needing attention, and then go',
  async ({ rig, fleet, phone, list }) => {
    await rig.setDiskLow(true);
    await doCheck(phone, { faults: { Mirrors: { severity: 'minor', photos: 1 } } });
    await rig.pass(MINUTE);
    await phone.record(shiftOf(phone), 3);
    await saveFault(phone, SHIFT_FORM, { severity: 'critical' });
    await rig.pass(80 * MINUTE, 8);
    const waiting = () => [...phone.state().outbox, ...phone.state().live.tracks];
    expect(waiting()).toMatchObject([
      { kind: 'photo', problem: null },
      { kind: 'points', problem: null },
    ]);
    expect(phone.line.log.filter(({ line }) => line.endsWith('/photos')).length).toBeGreaterThan(6);
    expect(await list('/defects')).toHaveLength(2);

    await rig.setDiskLow(false);
    await rig.pass(20 * MINUTE, 2);
    expect(waiting()).toEqual([]);
    expect((await list('/defects')).flatMap((defect) => defect.photo_paths)).toHaveLength(1);
    expect((await fleet.owner.get(`/shifts/${shiftOf(phone).id}/points`)).items).toHaveLength(3);
  },
  { onDisk: true },
);
