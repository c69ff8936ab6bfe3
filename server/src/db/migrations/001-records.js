import { sql } from 'kysely';

// Both databases take these column types; db/sqlite.js reads them back as PostgreSQL's driver would.
// A record made on a phone has its client_id as its id, so the primary key is what stops a duplicate.

const owner = (table) => `uuid not null references ${table} (id) on delete cascade`;

const people = `
  create table accounts (id uuid primary key, phone text not null unique, created_at timestamptz not null);

  create table passcodes (
    phone text primary key, code_hash text, sent_at timestamptz, attempts integer not null default 0,
    locked_until timestamptz
  );

  create table companies (
    id uuid primary key, client_id uuid unique, name text not null, timezone text not null,
    created_at timestamptz not null
  );

  create table members (
    id uuid primary key, company_id ${owner('companies')}, auth_uid uuid references accounts (id) on delete set null,
    phone text, display_name text not null, role text not null check (role in ('owner', 'admin', 'driver')),
    active boolean not null, notify_fault boolean not null, notify_shift boolean not null,
    created_at timestamptz not null, deactivated_at timestamptz
  );
  create unique index members_account on members (auth_uid, company_id);
  create index members_company on members (company_id, role);
  create index members_phone on members (phone);

  create table tokens (
    id uuid primary key, hash text not null unique, account_id ${owner('accounts')},
    member_id uuid references members (id) on delete cascade, created_at timestamptz not null,
    last_used_at timestamptz not null, push_token text, push_platform text
  );
  create index tokens_account on tokens (account_id);
  create index tokens_member on tokens (member_id);
  create index tokens_push on tokens (push_token) where push_token is not null;

  create table invites (
    id uuid primary key, company_id ${owner('companies')}, phone text not null, role text not null, display_name text,
    status text not null check (status in ('pending', 'accepted', 'revoked')), invited_by uuid not null,
    created_at timestamptz not null, expires_at timestamptz not null
  );
  create index invites_company on invites (company_id, status);
  create index invites_phone on invites (phone)`;

const fleet = `
  create table vehicles (
    id uuid primary key, company_id ${owner('companies')}, registration text not null, registration_key text not null,
    name text not null, type text not null, archived boolean not null, last_odometer integer,
    last_odometer_at timestamptz, last_checked_at timestamptz
  );
  create index vehicles_company on vehicles (company_id, registration_key);
  create unique index vehicles_registration on vehicles (company_id, registration_key) where not archived;

  create table templates (id uuid primary key, company_id ${owner('companies')}, retired boolean not null);
  create index templates_company on templates (company_id);

  create table template_versions (
    template_id ${owner('templates')}, version integer not null, name text not null, vehicle_type text,
    published_at timestamptz, primary key (template_id, version)
  );

  create table template_items (
    id uuid primary key, template_id uuid not null, version integer not null, key text not null,
    section text not null, position integer not null, label text not null, hint text, required boolean not null,
    allow_na boolean not null,
    foreign key (template_id, version) references template_versions (template_id, version) on delete cascade
  );
  create index template_items_version on template_items (template_id, version, position)`;

const record = `
  id uuid primary key, company_id ${owner('companies')}, driver_id ${owner('members')}, vehicle_id ${owner('vehicles')},
  received_at timestamptz not null, flags json not null, reported_times json`;

/** One index for each way to narrow a list, each in date order within a status. See http/listing.js. */
const listIndexes = (table, date) =>
  [['company'], ['driver'], ['vehicle'], ['driver', 'vehicle']]
    .map((by) => `create index ${table}_by_${by.join('_')} on ${table} (${by.join('_id, ')}_id, status, ${date}, id)`)
    .join(';');

const records = (isPostgres) => `
  create table prestarts (
    ${record}, template_id uuid not null, template_version integer not null, odometer integer not null,
    status text not null check (status in ('passed', 'failed', 'unfit')), started_at timestamptz not null,
    submitted_at timestamptz not null, duration_ms integer not null, declared boolean not null,
    fault_count integer not null, worst_severity text, shift_refused text, repairs_seen json not null
  );
  ${listIndexes('prestarts', 'submitted_at')};

  create table answers (
    prestart_id ${owner('prestarts')}, item_id uuid not null, id uuid not null, value text not null, note text,
    primary key (prestart_id, item_id)
  ) ${isPostgres ? '' : 'without rowid'};

  create table shifts (
    ${record}, prestart_id ${owner('prestarts')},
    status text not null check (status in ('active', 'ended', 'auto_closed')), start_at timestamptz not null,
    end_at timestamptz check (end_at >= start_at), start_odometer integer not null, end_odometer integer,
    location_available boolean not null, started_offline boolean not null, end_reason text, ended_by uuid,
    point_count integer not null default 0, last_lat double precision, last_lng double precision,
    last_point_at timestamptz
  );
  ${listIndexes('shifts', 'start_at')};
  create unique index shifts_one_active_a_driver on shifts (driver_id) where status = 'active';
  create unique index shifts_one_active_a_vehicle on shifts (vehicle_id) where status = 'active';
  create index shifts_under_way on shifts (company_id, start_at) where end_at is null;
  create index shifts_prestart on shifts (prestart_id, start_at);

  create table location_points (
    id ${isPostgres ? 'bigserial' : 'integer'} primary key, shift_id ${owner('shifts')}, client_id text not null,
    lat double precision not null, lng double precision not null, accuracy_m double precision, recorded_at timestamptz not null,
    unique (shift_id, client_id)
  );

  create table defects (
    ${record}, prestart_id uuid, shift_id uuid, item_id uuid, item_key text, item_label text,
    position integer, repeat_of uuid,
    repeat_count integer not null, description text not null, worst_description text not null, severity text not null,
    reported_severity text not null, photo_count integer not null, photo_ids json not null,
    status text not null check (status in ('open', 'acknowledged', 'resolved')), created_at timestamptz not null,
    acknowledged_at timestamptz, acknowledged_by uuid, resolved_at timestamptz, resolved_by uuid,
    resolution_note text, returned_to_service boolean not null default false,
    repair_unseen boolean not null default false, worsened boolean not null default false
  );
  ${listIndexes('defects', 'created_at')};
  create index defects_prestart on defects (prestart_id) where prestart_id is not null;
  create index defects_shift on defects (shift_id) where shift_id is not null;
  create index defects_repeats on defects (repeat_of) where repeat_of is not null;
  create index defects_repeated_by on defects (driver_id, status, repeat_of) where repeat_of is not null;
  create index defects_critical on defects (vehicle_id, resolved_at) where reported_severity = 'critical';
  create index defects_standing on defects (company_id, created_at)
    where repeat_of is null and (resolved_at is null or repair_unseen);

  create table photos (
    defect_id ${owner('defects')}, id text not null, slot integer not null check (slot between 0 and 3),
    received_at timestamptz not null, thumb bytea not null, image bytea not null,
    primary key (defect_id, id), unique (defect_id, slot)
  )`;

export async function up(db) {
  const statements = [people, fleet, records(db.isPostgres)].join(';').split(';');
  for (const statement of statements) await sql.raw(statement).execute(db);
}
