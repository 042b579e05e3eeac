/** Null until Start has been tapped. */
export const selectProfile = (sql) => sql.get('SELECT * FROM profile');
