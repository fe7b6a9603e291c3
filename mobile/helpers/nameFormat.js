import { i18n } from '../locales/i18n';

const MAX_NAME_COUNT = 3;

/**
 * @param {{ name: string }[]} records
 * @returns {string} For example "Hall, Study, Attic and 2 more".
 */
export function formatNames(records) {
  const names = records
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const omittedCount = records.length - MAX_NAME_COUNT;
  return omittedCount > 0 ? i18n.t('ui:truncatedNames', { names, count: omittedCount }) : names;
}
