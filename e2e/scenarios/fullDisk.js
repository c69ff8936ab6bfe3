import { scenario } from '#scenario';

scenario(
  'an owner is told on the dashboard that the server is short of disk space',
  async (world) => {
    const { owner } = await world.api.fleet();
    await world.setDiskLow(true);
    const phone = await world.phone();
    await phone.signIn(owner.phone);
    await phone.see('The server is short of disk space');
  },
  { onDisk: true },
);
