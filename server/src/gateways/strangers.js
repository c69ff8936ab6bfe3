import { DAY, toIso } from '#domain';

// Anyone can sign up and create a company, so a company's texts count as strangers' until it is established. Anyone
// can wait a week too, so even then it is trusted freely only with numbers that its people have proved to be theirs.

const ESTABLISHED_AFTER = 7 * DAY;

const itsOwn = (eb, table) => eb.selectFrom(`${table} as own`).whereRef('own.company_id', '=', 'companies.id');
const itsMembers = (eb) => itsOwn(eb, 'members').where('own.active', '=', true);
const itsOwners = (eb) => itsMembers(eb).where('own.role', '=', 'owner');

/** The operator vouches for a company by naming its owner, or for all by closing sign-up. */
function vouchedFor(eb, { signUp, ownerNumbers }) {
  if (signUp === 'invited' || ownerNumbers.length === 0) return eb.lit(signUp === 'invited');
  return eb.exists(itsOwners(eb).select('own.id').where('own.phone', 'in', ownerNumbers));
}

const inUse = (eb, now) =>
  eb('companies.created_at', '<=', toIso(now - ESTABLISHED_AFTER)).and(
    eb.exists(itsOwn(eb, 'prestarts').select('own.id')),
  );

/** A company is established after a week if it has a pre-start, and at once if the operator vouches for it. */
const establishedCompanies = (db, config, now) =>
  db
    .selectFrom('companies')
    .select((eb) => ['id', vouchedFor(eb, config).as('is_vouched_for')])
    .where((eb) => eb.or([inUse(eb, now), vouchedFor(eb, config)]));

const findEstablished = (db, config, id, now) =>
  establishedCompanies(db, config, now).where('id', '=', id).executeTakeFirst();

export const isEstablished = async (db, config, companyId, now) =>
  Boolean(await findEstablished(db, config, companyId, now));

const provedAccounts = (db) => db.selectFrom('accounts').where('proved_at', 'is not', null);

const isProved = async (db, phone) =>
  Boolean(await provedAccounts(db).select('id').where('phone', '=', phone).executeTakeFirst());

/** Whether a company's alerts to an admin's number take nothing from the strangers' allowance. */
export async function isTrustedRecipient(db, config, { company_id, phone }, now) {
  const company = await findEstablished(db, config, company_id, now);
  return Boolean(company) && (Boolean(company.is_vouched_for) || isProved(db, phone));
}

/**
 * Who answers for the passcodes that a company causes to unproved numbers: its first owner with a proved number, so
 * that more companies give one person no more.
 * @returns {Promise<{phone: string, people: number}|null>} `people` counts the company's proved members
 */
async function sponsorOf(db, companyId) {
  const people = await provedAccounts(db)
    .innerJoin('members', 'members.auth_uid', 'accounts.id')
    .select(['role', 'accounts.phone'])
    .where('company_id', '=', companyId)
    .where('active', '=', true)
    .orderBy('members.created_at')
    .execute();
  const owner = people.find(({ role }) => role === 'owner');
  return owner ? { phone: owner.phone, people: people.length } : null;
}

/**
 * What a passcode's number is, by the companies that it is in or is invited to, or with `askedBy` by that member's.
 * @returns {Promise<{isKnown: boolean, isTrusted: boolean, sponsors: object[]}>} an established company's number is
 *   trusted if it is proved or the operator vouches for it, and otherwise has sponsors
 */
export async function classifyNumber(db, config, { phone, askedBy }, now) {
  const theirs = askedBy ?? phone;
  if (config.ownerNumbers.includes(theirs)) return { isKnown: true, isTrusted: true, sponsors: [] };
  const withNumber = (table) => db.selectFrom(table).select('company_id').where('phone', '=', theirs);
  const invites = withNumber('invites').where('status', '=', 'pending').where('expires_at', '>', toIso(now));
  const ids = withNumber('members').where('active', '=', true).unionAll(invites);
  const isKnown = Boolean(await ids.executeTakeFirst());
  const companies = isKnown ? await establishedCompanies(db, config, now).where('id', 'in', ids).execute() : [];
  const isTrusted =
    companies.some((company) => company.is_vouched_for) || (companies.length > 0 && (await isProved(db, phone)));
  const sponsors = [];
  for (const { id } of isTrusted ? [] : companies) sponsors.push(await sponsorOf(db, id));
  return { isKnown, isTrusted, sponsors: sponsors.filter(Boolean).sort((a, b) => a.phone.localeCompare(b.phone)) };
}
