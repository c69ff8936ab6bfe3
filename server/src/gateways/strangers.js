import { DAY, toIso } from '#domain';

// Anyone can sign up and create a company, so a company's texts count as strangers' until it is established.

const SETTLING_IN = 7 * DAY;

/** A company is established after a week if it has a pre-start, and at once if the operator has named its owner. */
function established(eb, { signUp, ownerNumbers }, now) {
  if (signUp === 'invited') return eb.lit(true);
  const itsOwn = (table) =>
    eb.selectFrom(`${table} as own`).select('own.id').whereRef('own.company_id', '=', 'companies.id');
  const inUse = eb('companies.created_at', '<=', toIso(now - SETTLING_IN)).and(eb.exists(itsOwn('prestarts')));
  if (ownerNumbers.length === 0) return inUse;
  const owners = itsOwn('members').where('own.role', '=', 'owner').where('own.active', '=', true);
  return eb.or([inUse, eb.exists(owners.where('own.phone', 'in', ownerNumbers))]);
}

const anyEstablished = async (companies, config, now) =>
  Boolean(
    await companies
      .where((eb) => established(eb, config, now))
      .limit(1)
      .executeTakeFirst(),
  );

export const isEstablished = (db, config, companyId, now) =>
  anyEstablished(db.selectFrom('companies').select('id').where('id', '=', companyId), config, now);

/** @returns {Promise<{isKnown: boolean, isEstablished: boolean}>} by the companies that it is in or is invited to */
export async function classifyNumber(db, config, phone, now) {
  if (config.ownerNumbers.includes(phone)) return { isKnown: true, isEstablished: true };
  const withNumber = (table) => db.selectFrom(table).select('company_id').where('phone', '=', phone);
  const invites = withNumber('invites').where('status', '=', 'pending').where('expires_at', '>', toIso(now));
  const ids = withNumber('members').where('active', '=', true).unionAll(invites);
  const companies = db.selectFrom('companies').select('id').where('id', 'in', ids);
  const isKnown = Boolean(await companies.limit(1).executeTakeFirst());
  return { isKnown, isEstablished: isKnown && (await anyEstablished(companies, config, now)) };
}
