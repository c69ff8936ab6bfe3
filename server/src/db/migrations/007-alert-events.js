/** Where a submit leaves its alerts until they are numbered, just after it commits. See alerts/pending.js. */
export async function up({ schema, isPostgres }) {
  await schema
    .createTable('pending_alerts')
    .addColumn('id', isPostgres ? 'bigserial' : 'integer', (column) => column.notNull())
    .addColumn('company_id', 'uuid', (column) => column.notNull().references('companies.id').onDelete('cascade'))
    .addColumn('events', 'json', (column) => column.notNull())
    .addPrimaryKeyConstraint('pending_alerts_key', ['company_id', 'id'])
    .execute();
}
