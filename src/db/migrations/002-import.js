// An import is one step of very many rows, which the photo sweep would otherwise read at each launch.
export default `CREATE INDEX photo_step_rows ON step_rows (step_id) WHERE table_name = 'photos';`;
