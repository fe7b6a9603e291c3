import { groupBy } from 'es-toolkit';

/**
 * @param {{ siteId: string }[]} records
 * @returns {Record<string, object[]>} Has no entry for a site without records.
 */
export function groupBySiteId(records) {
  return groupBy(records, (record) => record.siteId);
}
