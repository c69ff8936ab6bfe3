import { problems } from '../core/problems.js';
import { pendingInvites } from './invites.js';

export const mayCreateCompany = ({ signUp, ownerNumbers }, phone) => signUp === 'open' || ownerNumbers.includes(phone);

/** With SIGN_UP=invited, a number that the server has never seen needs an invite. */
export async function refuseIfSignUpClosed({ db, clock, config }, phone) {
  if (mayCreateCompany(config, phone)) return;
  const known = await pendingInvites(db, clock.now())
    .select('id')
    .where('phone', '=', phone)
    .unionAll(db.selectFrom('accounts').select('id').where('phone', '=', phone))
    .executeTakeFirst();
  if (!known) throw problems.notInvited();
}
