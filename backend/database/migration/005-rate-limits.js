import { key, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('rate_counts')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
}
