import { key, owner, required } from '../columns.js';
import { isPostgres } from '../dialect.js';

export async function up(db) {
  await db.schema
    .createTable('label_photos')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', owner)
    .addColumn('unused_since', 'bigint')
    .addColumn('jpeg', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await db.schema.createIndex('label_photos_user').on('label_photos').column('user_id').execute();

  await db.schema.alterTable('records').addColumn('photo_id', 'text').execute();
  await db.schema
    .createIndex('records_photo')
    .on('records')
    .columns(['photo_id', 'user_id'])
    .where('photo_id', 'is not', null)
    .execute();
}
