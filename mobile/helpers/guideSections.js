import { KIND_ICONS } from './deviceAppearance';
import { formatNames } from './nameFormat';
import { matchesQuery } from './textSearch';

export const GUIDE_ICON = 'book-open-variant-outline';

const ICONS_BY_GUIDE_ID = { ...KIND_ICONS, pilotWire: 'cable-data', bridge: 'router-wireless' };

function buildGuideRow(guide) {
  return {
    guideId: guide.id,
    icon: ICONS_BY_GUIDE_ID[guide.id] ?? GUIDE_ICON,
    title: guide.isBuiltIn ? guide.title : guide.model,
    subtitle: guide.isBuiltIn ? '' : guide.title,
  };
}

function buildModelRow(modelDevices) {
  const [{ guideId, kind, model }] = modelDevices;
  return { guideId, icon: KIND_ICONS[kind], title: model, subtitle: formatNames(modelDevices) };
}

function listSiteModelRows(devices) {
  const guideIds = [...new Set(devices.map(({ guideId }) => guideId))];
  return guideIds
    .map((guideId) => buildModelRow(devices.filter((device) => device.guideId === guideId)))
    .sort((a, b) => a.title.localeCompare(b.title));
}

/**
 * @param {{ guides: object[], devices: object[], query: string }} sources
 * @returns {{ siteModels: object[], builtIn: object[], otherModels: object[] }} The rows that match
 *   `query`, each `{ guideId, icon, title, subtitle }`.
 */
export function groupGuideRows({ guides, devices, query }) {
  const siteModels = new Set(devices.map(({ model }) => model.toLowerCase()));
  const builtInGuides = guides.filter(({ isBuiltIn }) => isBuiltIn);
  const otherModelGuides = guides.filter(
    ({ isBuiltIn, model }) => !isBuiltIn && !siteModels.has(model.toLowerCase()),
  );
  const matchingDevices = devices.filter(({ model, name }) => matchesQuery([model, name], query));
  const isMatch = ({ title, subtitle }) => matchesQuery([title, subtitle], query);

  return {
    siteModels: listSiteModelRows(matchingDevices),
    builtIn: builtInGuides.map(buildGuideRow).filter(isMatch),
    otherModels: otherModelGuides.map(buildGuideRow).filter(isMatch),
  };
}
