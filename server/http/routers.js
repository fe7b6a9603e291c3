import { createAbsenceRouter } from '../absences/absenceRoutes.js';
import { createAccountRouter } from '../accounts/accountRoutes.js';
import { createAuthRouter } from '../auth/authRoutes.js';
import {
  createBridgeRouter,
  createContractRouter,
  createRegistrationRouter,
} from '../bridges/bridgeRoutes.js';
import { createCityRouter } from '../cities/cityRoutes.js';
import { createCommandRouter } from '../commands/commandRoutes.js';
import { createConsumptionRouter } from '../consumption/consumptionRoutes.js';
import { createDeviceRouter } from '../devices/deviceRoutes.js';
import {
  createFirmwareDownloadRouter,
  createOperatorFirmwareRouter,
} from '../firmware/firmwareRoutes.js';
import { createGuideRouter, createOperatorGuideRouter } from '../guides/guideRoutes.js';
import { createNotificationRouter } from '../notifications/notificationRoutes.js';
import { createAssociationRouter } from '../passkeys/associationRoutes.js';
import { createPasskeyRouter, createPasskeySignInRouter } from '../passkeys/passkeyRoutes.js';
import { createRoomRouter } from '../rooms/roomRoutes.js';
import { createScheduleRouter } from '../schedules/scheduleRoutes.js';
import { createSiteRouter } from '../sites/siteRoutes.js';
import { createOperatorWeatherRouter, createWeatherRouter } from '../weather/weatherRoutes.js';
import { createHealthRouter } from './healthRoutes.js';

/** Open to anyone, unless a route adds its own authentication. */
export const PUBLIC_ROUTERS = [
  createHealthRouter,
  createAuthRouter,
  createPasskeySignInRouter,
  createAssociationRouter,
  createRegistrationRouter,
  createFirmwareDownloadRouter,
];

/** Mounted under `/operator`, behind the operator token. */
export const OPERATOR_ROUTERS = [
  createContractRouter,
  createOperatorFirmwareRouter,
  createOperatorGuideRouter,
  createOperatorWeatherRouter,
];

/** Behind a session token; their handlers read `request.accountId`. */
export const SESSION_ROUTERS = [
  createCommandRouter,
  createAccountRouter,
  createPasskeyRouter,
  createSiteRouter,
  createBridgeRouter,
  createRoomRouter,
  createDeviceRouter,
  createAbsenceRouter,
  createScheduleRouter,
  createConsumptionRouter,
  createCityRouter,
  createWeatherRouter,
  createGuideRouter,
  createNotificationRouter,
];
