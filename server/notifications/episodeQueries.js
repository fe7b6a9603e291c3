import { queryRows } from '../database/query.js';

/** Serialises the detection runs of all server processes. */
export async function lockEpisodes(transaction) {
  await queryRows(transaction, `SELECT pg_advisory_xact_lock(hashtext('notification_episodes'))`);
}

export function listEpisodes(database, detectorName) {
  return queryRows(
    database,
    `SELECT subject_id, started_at, is_reported
     FROM notification_episodes
     WHERE detector_name = $1`,
    [detectorName],
  );
}

/** @param {{ siteId: string, subjectId: string }[]} subjects An existing one keeps its start. */
export async function upsertEpisodes(database, subjects, { detectorName, isReported, now }) {
  if (subjects.length === 0) return;
  await queryRows(
    database,
    `INSERT INTO notification_episodes (site_id, subject_id, detector_name, is_reported, started_at)
     SELECT site_id, subject_id, $3, $4, $5
     FROM unnest($1::uuid[], $2::text[]) AS subjects (site_id, subject_id)
     ON CONFLICT (detector_name, subject_id) DO UPDATE SET is_reported = excluded.is_reported`,
    [
      subjects.map((subject) => subject.siteId),
      subjects.map((subject) => subject.subjectId),
      detectorName,
      isReported,
      now,
    ],
  );
}

export async function deleteEpisodes(database, episodes, detectorName) {
  if (episodes.length === 0) return;
  await queryRows(
    database,
    'DELETE FROM notification_episodes WHERE detector_name = $1 AND subject_id = ANY ($2)',
    [detectorName, episodes.map((episode) => episode.subjectId)],
  );
}
