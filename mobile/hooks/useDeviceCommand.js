import { parseCommandValue } from '@inglenook/domain/commands';
import { useEffect } from 'react';
import { getErrorMessage } from '../helpers/errorMessages';
import { dismissCommandError, queueCommand } from '../services/commandService';
import { getCommandKey, useCommandStore } from '../stores/commandStore';
import { useSiteStore } from '../stores/siteStore';

/**
 * Controls one field of a device.
 *
 * @param {string} deviceId
 * @param {'setpointC' | 'mode' | 'fanSpeed'} field
 * @returns {{ value, reportedValue, isSending, errorMessage, sendValue }}
 *   `value` is the requested value while `isSending`, and otherwise `reportedValue`, so a
 *   failed command rolls back by itself.
 */
export function useDeviceCommand(deviceId, field) {
  const command = useCommandStore((commands) => commands[getCommandKey({ deviceId, field })]);
  const reportedValue = useSiteStore((state) => state.deviceStates[deviceId]?.[field] ?? null);
  const hasFailed = command?.status === 'failed';
  const isSending = command !== undefined && !hasFailed;

  // An error that occurs after the user has left the screen is kept for the next visit.
  useEffect(() => () => dismissCommandError({ deviceId, field }), [deviceId, field]);

  return {
    value: isSending ? parseCommandValue(field, command.value) : reportedValue,
    reportedValue,
    isSending,
    errorMessage: hasFailed ? getErrorMessage({ code: command.errorCode }) : null,
    sendValue: (value) => queueCommand({ deviceId, field, value: String(value) }),
  };
}
