import { sql } from 'kysely';

const required = (column) => column.notNull();
const goesWith = (parent) => (column) => column.notNull().references(parent).onDelete('cascade');

async function createAlerts({ schema }) {
  await schema
    .alterTable('members')
    .addColumn('alert_seq', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('alerts')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('member_id', 'uuid', goesWith('members.id'))
    .addColumn('seq', 'integer', required)
    .addColumn('admins_only', 'boolean', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('severity', 'text')
    .addColumn('vehicle_id', 'uuid')
    .addColumn('prestart_id', 'uuid')
    .addColumn('shift_id', 'uuid')
    .addColumn('defect_id', 'uuid')
    .addColumn('root_defect_id', 'uuid')
    .addColumn('occurred_at', 'timestamptz', required)
    .addColumn('created_at', 'timestamptz', required)
    .addColumn('confirmed_at', 'timestamptz')
    .addColumn('pushed_at', 'timestamptz')
    .addColumn('texted_at', 'timestamptz')
    .addColumn('read_at', 'timestamptz')
    .execute();

  const index = (name, columns) => schema.createIndex(name).on('alerts').columns(columns);
  await index('alerts_in_sequence', ['member_id', 'seq']).unique().execute();
  await index('alerts_by_date', ['member_id', 'occurred_at', 'seq']).execute();
  await index('alerts_unread', ['member_id']).where(sql.ref('read_at'), 'is', null).execute();
  await index('alerts_by_fault', ['root_defect_id']).where('root_defect_id', 'is not', null).execute();
}

async function createDeliveries({ schema }) {
  await schema
    .createTable('alert_deliveries')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('member_id', 'uuid', goesWith('members.id'))
    .addColumn('route', 'text', required)
    .addColumn('token_id', 'uuid')
    .addColumn('alert_ids', 'json', required)
    .addColumn('attempts', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('paid_for', 'boolean', (column) => column.notNull().defaultTo(false))
    .addColumn('due_at', 'timestamptz', required)
    .execute();
  await schema.createIndex('alert_deliveries_due').on('alert_deliveries').columns(['route', 'due_at']).execute();
  await schema.createIndex('alert_deliveries_by_member').on('alert_deliveries').column('member_id').execute();
}

async function createReminders({ schema }) {
  await schema
    .createTable('fault_reminders')
    .addColumn('root_defect_id', 'uuid', (column) => column.primaryKey())
    .addColumn('company_id', 'uuid', goesWith('companies.id'))
    .addColumn('severity', 'text', required)
    .addColumn('started_at', 'timestamptz', required)
    .addColumn('due_at', 'timestamptz', required)
    .execute();
  await schema.createIndex('fault_reminders_due').on('fault_reminders').column('due_at').execute();
}

export async function up(db) {
  await createAlerts(db);
  await createDeliveries(db);
  await createReminders(db);
  await db.schema
    .createTable('daily_counts')
    .addColumn('day', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('used', 'integer', required)
    .addPrimaryKeyConstraint('daily_counts_key', ['day', 'scope'])
    .execute();
}
