import { MIXED_MODE } from '@inglenook/domain/rooms';
import { colors } from '../theme';

export const KIND_ICONS = {
  radiator: 'radiator',
  towelWarmer: 'heating-coil',
  heatPump: 'heat-pump-outline',
  ventilation: 'fan',
  airCon: 'air-conditioner',
  waterHeater: 'water-boiler',
  interface: 'thermostat',
};

export const MODE_APPEARANCES = {
  comfort: { icon: 'white-balance-sunny', color: colors.accent },
  eco: { icon: 'leaf', color: colors.good },
  heat: { icon: 'fire', color: colors.accent },
  cool: { icon: 'snowflake-thermometer', color: colors.cool },
  boost: { icon: 'rocket-launch-outline', color: colors.accent },
  frostProtection: { icon: 'snowflake', color: colors.cool },
  auto: { icon: 'calendar-clock', color: colors.text },
  off: { icon: 'power', color: colors.textSecondary },
  [MIXED_MODE]: { icon: 'tune-variant', color: colors.text },
};
