import { owner } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('entitlements')
    .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
    .addColumn('trial_started_at', 'bigint')
    .addColumn('plan', 'text', (column) => column.notNull().defaultTo('none'))
    .addColumn('active_until', 'bigint')
    .execute();
}
