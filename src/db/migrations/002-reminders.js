export default `
ALTER TABLE profile ADD COLUMN reminders TEXT NOT NULL DEFAULT 'unasked' CHECK (reminders IN ('unasked', 'on', 'off'));
ALTER TABLE profile ADD COLUMN muted_reminders_json TEXT NOT NULL DEFAULT '[]';
`;
