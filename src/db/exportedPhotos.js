import { meetsSpan } from './spans';

/** The paths of the photos of the blocks that meet a span. */
export async function selectPhotoPathsInSpan(sql, { startSec, endSec }) {
  const { paths } = await sql.get(
    `SELECT json_group_array(DISTINCT path) AS paths_json
     FROM blocks b CROSS JOIN photos ON block_id = b.id WHERE ${meetsSpan('b')}`,
    { startSec, endSec },
  );
  return paths;
}
