import { requireFound } from '../http/apiError.js';
import { listBuiltInGuides } from './builtInGuides.js';
import { findModelGuide, listModelGuides, upsertModelGuide } from './guideQueries.js';

/** @returns {Promise<object[]>} The built-in guides, then the operator's by model. */
export async function listGuides({ pool }, locale) {
  return [...listBuiltInGuides(locale), ...(await listModelGuides(pool, locale))];
}

/**
 * @param {object} context
 * @param {string} guideId A Guide's `id`, or a Device's `guideId`, which is `<topic>:<model>`.
 * @param {string} locale
 * @returns {Promise<object>} The operator's guide for the model, else the topic's built-in guide.
 */
export async function getGuide({ pool }, guideId, locale) {
  const [topic, ...modelParts] = guideId.split(':');
  const modelGuide = await findModelGuide(pool, modelParts.join(':'), locale);
  const guide = modelGuide ?? listBuiltInGuides(locale).find(({ id }) => id === topic);
  return requireFound(guide, `guide ${guideId}`);
}

export async function saveGuide({ pool }, guide) {
  await upsertModelGuide(pool, guide);
}
