export const selectDrafts = (sql) => sql.all('SELECT * FROM drafts WHERE json_valid(draft_json)');

export const upsertDraft = (sql, { key, savedSec, ...draft }) =>
  sql.run('INSERT OR REPLACE INTO drafts VALUES (:key, CAST(:savedSec AS INTEGER), :json)', {
    key,
    savedSec,
    json: JSON.stringify(draft),
  });

export const deleteDraft = (sql, key) => sql.run('DELETE FROM drafts WHERE key = :key', { key });
