import { key, owner, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('provider', 'text', required)
    .addColumn('auth_uid', 'text', required)
    .addColumn('email', 'text')
    .addColumn('password_hash', 'text')
    .addColumn('apple_client_id', 'text')
    .addColumn('apple_refresh_token', 'text')
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('users_identity', ['provider', 'auth_uid'])
    .execute();

  await db.schema
    .createTable('sign_ins')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', owner)
    .addColumn('last_token_id', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('sign_ins_user').on('sign_ins').column('user_id').execute();

  await db.schema
    .createTable('reset_codes')
    .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('browser_requests')
    .addColumn('state', 'text', key)
    .addColumn('provider', 'text', required)
    .addColumn('nonce', 'text', required)
    .addColumn('code_challenge', 'text', required)
    .addColumn('return_to', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('browser_codes')
    .addColumn('code_hash', 'text', key)
    .addColumn('user_id', 'text', owner)
    .addColumn('code_challenge', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
}
