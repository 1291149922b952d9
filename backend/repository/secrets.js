/** The stored secret of that name. Of several processes starting at once, the first one's `fresh` is kept. */
export async function keepSecret(db, name, fresh) {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: fresh })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
