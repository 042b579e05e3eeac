export const selectReflectionsOn = (sql, date) =>
  sql.all('SELECT * FROM reflections WHERE date = :date ORDER BY id', { date });

/** The newest reflections that come before the one given ({ date, id }), or the newest of all. */
export const selectReflectionsBefore = (sql, cursor, limit) =>
  sql.all('SELECT * FROM reflections WHERE (date, id) < (:date, :id) ORDER BY date DESC, id DESC LIMIT :limit', {
    date: cursor?.date ?? '9999-99-99',
    id: cursor?.id ?? '',
    limit,
  });
