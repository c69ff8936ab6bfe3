export async function up({ schema }) {
  await schema.alterTable('template_items').addColumn('settings', 'json').execute();
  for (const name of ['repairs_signed', 'raised_to_unfit']) {
    await schema
      .alterTable('prestarts')
      .addColumn(name, 'boolean', (column) => column.notNull().defaultTo(false))
      .execute();
  }
}
