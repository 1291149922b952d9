import { owner, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .alterTable('users')
    .addColumn('last_position', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema
    .createTable('records')
    .addColumn('user_id', 'text', owner)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addColumn('clamps', 'text')
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'id', 'kind'])
    .execute();
  await db.schema.createIndex('records_order').on('records').columns(['user_id', 'position']).execute();

  await db.schema
    .createTable('commits')
    .addColumn('user_id', 'text', owner)
    .addColumn('mark', 'text', required)
    .addColumn('last_position', 'bigint', required)
    .addPrimaryKeyConstraint('commits_key', ['user_id', 'mark'])
    .execute();
}
