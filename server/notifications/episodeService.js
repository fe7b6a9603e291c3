import { groupBy, keyBy, partition } from 'es-toolkit';
import { deleteEpisodes, listEpisodes, upsertEpisodes } from './episodeQueries.js';

/**
 * Finds one type of problem on all sites.
 *
 * @typedef {object} Detector
 * @property {string} name Stored with its episodes.
 * @property {string} kind The kind of its notifications.
 * @property {number} minDurationMs How long a problem must be observed before it is reported.
 * @property {(database: object, options: { now: Date, openSubjectIds: string[] }) =>
 *   Promise<Observation[]>} listObservations Omitting a subject ends its episode.
 * @property {(observations: Observation[]) => object} buildDetails Receives one group.
 *
 * @typedef {object} Observation
 * @property {string} siteId
 * @property {string} subjectId
 * @property {boolean} isProblem False starts no episode but keeps a reported one open, as for a
 *   reading that is unknown or only just back across the threshold.
 * @property {string} [groupId] Shared by the subjects that one notification may report together.
 */

function buildDrafts({ kind, buildDetails }, observations) {
  const groups = groupBy(observations, ({ groupId, subjectId }) => groupId ?? subjectId);
  return Object.values(groups).map((group) => ({
    kind,
    siteId: group[0].siteId,
    details: buildDetails(group),
  }));
}

function listEndedEpisodes(episodes, observations) {
  const observationsBySubjectId = keyBy(observations, ({ subjectId }) => subjectId);
  return episodes.filter(({ subjectId, isReported }) => {
    const observation = observationsBySubjectId[subjectId];
    return isReported ? !observation : !observation?.isProblem;
  });
}

function classifyProblems(episodes, observations, { minDurationMs, now }) {
  const episodesBySubjectId = keyBy(episodes, ({ subjectId }) => subjectId);
  const unreportedProblems = observations.filter(
    ({ subjectId, isProblem }) => isProblem && !episodesBySubjectId[subjectId]?.isReported,
  );
  const [dueProblems, recentProblems] = partition(unreportedProblems, ({ subjectId }) => {
    const startedAt = episodesBySubjectId[subjectId]?.startedAt ?? now;
    return now - startedAt >= minDurationMs;
  });
  const newProblems = recentProblems.filter(({ subjectId }) => !episodesBySubjectId[subjectId]);
  return { dueProblems, newProblems };
}

/**
 * Starts and ends the detector's episodes.
 *
 * @param {Transaction} transaction Must hold the lock of `lockEpisodes`.
 * @param {Detector} detector
 * @param {Date} now
 * @returns {Promise<{ kind: string, siteId: string, details: object }[]>} Notification drafts for
 *   the episodes that are due. No episode is returned twice.
 */
export async function advanceEpisodes(transaction, detector, now) {
  const { name: detectorName, minDurationMs } = detector;
  const episodes = await listEpisodes(transaction, detectorName);
  const openSubjectIds = episodes.map((episode) => episode.subjectId);
  const observations = await detector.listObservations(transaction, { now, openSubjectIds });
  const { dueProblems, newProblems } = classifyProblems(episodes, observations, {
    minDurationMs,
    now,
  });

  await deleteEpisodes(transaction, listEndedEpisodes(episodes, observations), detectorName);
  await upsertEpisodes(transaction, newProblems, { detectorName, isReported: false, now });
  await upsertEpisodes(transaction, dueProblems, { detectorName, isReported: true, now });
  return buildDrafts(detector, dueProblems);
}
