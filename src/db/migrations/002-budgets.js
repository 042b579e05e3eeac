export default `
ALTER TABLE budgets ADD COLUMN is_at_least INTEGER NOT NULL DEFAULT 0 CHECK (is_at_least IN (0, 1));
`;
