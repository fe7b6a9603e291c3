import moment from 'moment-timezone';
import { FREEZING_CITY } from '../simulation/outdoorModel.js';
import { WATER_HEATER } from '../simulation/publishers/applianceGateway.js';
import { RADIATOR, RADIATOR_VALVE } from '../simulation/publishers/zigbee2mqtt.js';
import { HOUSEHOLD_DEVICES } from './householdDevices.js';

export const RELEASE_VERSION = '1.2.0';
const OUTDATED_VERSION = '0.9.0';

const HOME_LOGIN = {
  email: 'home@inglenook.test',
  accountType: 'home',
  description: 'A household with every kind of device',
};
const PRO_LOGIN = {
  email: 'pro@inglenook.test',
  accountType: 'pro',
  description: 'A property manager with four sites',
};

export const TEST_LOGINS = [HOME_LOGIN, PRO_LOGIN];

const APARTMENT_DEVICES = [
  {
    id: 'living_radiator',
    type: RADIATOR,
    name: 'Living room radiator',
    roomName: 'Living room',
    ratedPowerW: 1500,
  },
  {
    id: 'bedroom_valve',
    type: RADIATOR_VALVE,
    name: 'Bedroom valve',
    roomName: 'Bedroom',
    ratedPowerW: 1000,
  },
  {
    id: 'tank',
    type: WATER_HEATER,
    name: 'Water heater',
    roomName: 'Living room',
    ratedPowerW: 2200,
    tankVolumeLitres: 200,
  },
];

const UNHEATED_DEVICES = APARTMENT_DEVICES.filter(({ type }) => type !== WATER_HEATER).map(
  (device) => ({ ...device, initialState: { hvacMode: 'off' } }),
);

const DEFAULTS = {
  timezone: 'Europe/Paris',
  city: 'Lyon',
  devices: APARTMENT_DEVICES,
  firmwareVersion: RELEASE_VERSION,
  failingUpdateCount: 0,
  historyDays: 0,
};
const PRO_DEFAULTS = { ...DEFAULTS, login: PRO_LOGIN, historyDays: 70 };

/** Each home has its own broker and bridge. One without a `login` is a spare, left unpaired. */
export const HOMES = [
  {
    ...DEFAULTS,
    id: 'household',
    name: 'Maple House',
    description: 'Thirteen devices of all seven kinds',
    login: HOME_LOGIN,
    devices: HOUSEHOLD_DEVICES,
    roomUsages: { 'Living room': 'living', Bedroom: 'sleeping' },
    // Covers all of last year, which the year view compares with.
    historyDays: 400 + moment().dayOfYear(),
  },
  { ...PRO_DEFAULTS, id: 'healthy', name: 'Riverside Flat', description: 'Nothing to report' },
  {
    ...PRO_DEFAULTS,
    id: 'contract',
    name: 'Linden Court',
    description: 'Under a supervision contract',
    city: 'Grenoble',
    hasContract: true,
  },
  {
    ...PRO_DEFAULTS,
    id: 'unreachable',
    name: 'Lake Studio',
    description: 'Seeded as unreachable',
    city: 'Annecy',
    isUnreachable: true,
  },
  {
    ...PRO_DEFAULTS,
    id: 'frost-risk',
    name: 'Larch Chalet',
    description: 'Heating off, at frost risk',
    city: FREEZING_CITY,
    devices: UNHEATED_DEVICES,
  },
  { ...DEFAULTS, id: 'spare-current', name: 'Up to date', description: 'Pairs at once' },
  {
    ...DEFAULTS,
    id: 'spare-outdated',
    name: 'Outdated',
    description: 'Updates while pairing',
    firmwareVersion: OUTDATED_VERSION,
  },
  {
    ...DEFAULTS,
    id: 'spare-failing',
    name: 'Failing update',
    description: 'The first update fails; Retry succeeds',
    firmwareVersion: OUTDATED_VERSION,
    failingUpdateCount: 1,
  },
];
