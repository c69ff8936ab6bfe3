/** A phone signed in as an admin, at one of the lists under Manage. */
export async function managing(world, admin, list) {
  const phone = await world.phone();
  await phone.signIn(admin.phone);
  await phone.tap('Manage');
  await phone.tap(list);
  return phone;
}
