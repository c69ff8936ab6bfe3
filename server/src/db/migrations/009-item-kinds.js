export async function up({ schema }) {
  await schema.alterTable('template_items').addColumn('settings', 'json').execute();
  await schema
    .alterTable('prestarts')
    .addColumn('repairs_signed', 'boolean', (column) => column.notNull().defaultTo(false))
    .execute();
}
