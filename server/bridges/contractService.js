import { runTransaction } from '../database/transaction.js';
import { ApiError, requireFound } from '../http/apiError.js';
import { publishSiteChange } from '../realtime/events.js';
import { lockContracts, updateContract } from './bridgeQueries.js';

/** @throws {ApiError} 409 when a pro account holds one of the bridges under a contract. */
export async function requireNoContract(transaction, bridgeIds) {
  const contracts = await lockContracts(transaction, bridgeIds);
  const bindingContract = contracts.find(
    ({ accountType, supervisionContract }) => accountType === 'pro' && supervisionContract,
  );
  if (bindingContract) {
    const message = `bridge ${bindingContract.bridgeId} is under a supervision contract`;
    throw new ApiError(409, 'supervisionContract', message);
  }
}

export function setContract({ pool }, { bridgeId, supervisionContract }) {
  return runTransaction(pool, async (transaction) => {
    const bridge = await updateContract(transaction, bridgeId, supervisionContract);
    requireFound(bridge, `bridge ${bridgeId}`);
    await publishSiteChange(transaction, bridge.siteId);
  });
}
