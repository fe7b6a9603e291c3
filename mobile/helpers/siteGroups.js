import { normalizeBridgeId } from '@inglenook/domain/bridges';
import { matchesQuery } from './textSearch';

// A shorter query, such as a street number, would occur in many unrelated IDs.
const MIN_BRIDGE_QUERY_LENGTH = 4;

const ALERT_KINDS_BY_URGENCY = [
  'frostRisk',
  'bridgeUnreachable',
  'updateFailed',
  'absenceUnconfirmed',
];

// The server lists a site's most urgent alert first.
function getUrgencyRank({ alerts }) {
  return ALERT_KINDS_BY_URGENCY.indexOf(alerts[0].kind);
}

/**
 * @param {{ bridgeIds: string[] }} site
 * @param {string} query All or part of a bridge ID, in any letter case and with any separators.
 * @returns {string | undefined}
 */
export function findMatchingBridgeId({ bridgeIds }, query) {
  const fragment = normalizeBridgeId(query);
  if (fragment.length < MIN_BRIDGE_QUERY_LENGTH) return undefined;
  return bridgeIds.find((bridgeId) => bridgeId.includes(fragment));
}

/**
 * @param {object[]} sites The reply to `GET /sites`.
 * @param {string} query Words of a site's name, or part of a bridge ID.
 * @returns {object[]}
 */
export function searchSites(sites, query) {
  if (query === '') return sites;
  return sites.filter(
    (site) => matchesQuery([site.name], query) || findMatchingBridgeId(site, query),
  );
}

export function needsAttention({ alerts }) {
  return alerts.length > 0;
}

/** Without a live room temperature, a site with no alert may still be at risk of frost. */
export function hasReadings({ temperatureRange }) {
  return temperatureRange !== null;
}

/**
 * @param {object[]} sites
 * @returns {{ attention: object[], noAlerts: object[], noReadings: object[] }} `attention` is
 *   sorted by urgency; otherwise the order of `sites` is kept.
 */
export function groupSites(sites) {
  const otherSites = sites.filter((site) => !needsAttention(site));
  return {
    attention: sites.filter(needsAttention).sort((a, b) => getUrgencyRank(a) - getUrgencyRank(b)),
    noAlerts: otherSites.filter(hasReadings),
    noReadings: otherSites.filter((site) => !hasReadings(site)),
  };
}

/**
 * @param {object[]} alerts One site's alerts.
 * @returns {object[][]} One non-empty list for each kind, the most urgent first.
 */
export function groupAlerts(alerts) {
  const groups = ALERT_KINDS_BY_URGENCY.map((kind) =>
    alerts.filter((alert) => alert.kind === kind),
  );
  return groups.filter((group) => group.length > 0);
}
