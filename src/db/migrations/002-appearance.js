export default `
ALTER TABLE categories ADD COLUMN icon TEXT;
ALTER TABLE profile ADD COLUMN clock_hours INTEGER NOT NULL DEFAULT 24 CHECK (clock_hours IN (12, 24));
`;
