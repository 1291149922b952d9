export const required = (column) => column.notNull();
export const key = (column) => column.notNull().primaryKey();

/** Every table of a user's data has this column, so deleting the user deletes all of it. */
export const owner = (column) => column.notNull().references('users.id').onDelete('cascade');
