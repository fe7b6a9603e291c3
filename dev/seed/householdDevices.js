import { HEAT_PUMP, WATER_HEATER } from '../simulation/publishers/applianceGateway.js';
import { VENTILATION_UNIT } from '../simulation/publishers/deviceDiscovery.js';
import { AIR_CONDITIONER } from '../simulation/publishers/esphome.js';
import {
  AIR_SENSOR,
  PILOT_WIRE_MODULE,
  RADIATOR,
  RADIATOR_VALVE,
  THERMOMETER,
  TOWEL_WARMER,
} from '../simulation/publishers/zigbee2mqtt.js';

/** Rooms are created in order of first mention. Names are unique within a home. */
export const HOUSEHOLD_DEVICES = [
  {
    id: 'heat_pump',
    type: HEAT_PUMP,
    name: 'Heat pump',
    roomName: 'Living room',
    ratedPowerW: 1800,
    initialState: { setpointC: 21 },
  },
  {
    id: 'dining_radiator',
    type: RADIATOR,
    name: 'Dining area radiator',
    roomName: 'Kitchen',
    ratedPowerW: 750,
    initialState: { setpointC: 19 },
  },
  { id: 'living_air', type: AIR_SENSOR, name: 'Living room air sensor', roomName: 'Living room' },
  {
    id: 'kitchen_radiator',
    type: RADIATOR,
    name: 'Kitchen radiator',
    roomName: 'Kitchen',
    ratedPowerW: 1000,
    initialState: { setpointC: 19 },
  },
  {
    id: 'bedroom_unit',
    type: AIR_CONDITIONER,
    name: 'Bedroom air conditioner',
    roomName: 'Bedroom',
    ratedPowerW: 1200,
    heatPumpId: 'heat_pump',
    initialState: { setpointC: 18 },
  },
  { id: 'bedroom_air', type: AIR_SENSOR, name: 'Bedroom air sensor', roomName: 'Bedroom' },
  {
    id: 'towel_warmer',
    type: TOWEL_WARMER,
    name: 'Towel warmer',
    roomName: 'Bathroom',
    ratedPowerW: 750,
  },
  {
    id: 'tank',
    type: WATER_HEATER,
    name: 'Water heater',
    roomName: 'Bathroom',
    ratedPowerW: 2200,
    tankVolumeLitres: 200,
  },
  {
    id: 'office_unit',
    type: AIR_CONDITIONER,
    name: 'Office air conditioner',
    roomName: 'Office',
    ratedPowerW: 1200,
    heatPumpId: 'heat_pump',
  },
  {
    id: 'hall_module',
    type: PILOT_WIRE_MODULE,
    name: 'Hallway heater',
    roomName: 'Hallway',
    ratedPowerW: 750,
    initialState: { order: 'eco' },
  },
  { id: 'hall_thermometer', type: THERMOMETER, name: 'Hallway thermometer', roomName: 'Hallway' },
  { id: 'ventilation', type: VENTILATION_UNIT, name: 'Ventilation', roomName: 'Hallway' },
  {
    id: 'guest_valve',
    type: RADIATOR_VALVE,
    name: 'Guest room valve',
    roomName: 'Guest room',
    ratedPowerW: 900,
    isUnassigned: true,
  },
];
