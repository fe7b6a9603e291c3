import { createHome } from '../../server/testing/factories';

export function createProHome(server, options) {
  return createHome(server, { accountType: 'pro', siteName: 'Atelier', ...options });
}

export function addContract(server, { bridgeId }) {
  return server.operatorApi.put(`/operator/bridges/${bridgeId}/contract`, {
    supervisionContract: true,
  });
}

export function failUpdate(server, { bridgeId }) {
  return server.pool.query("UPDATE bridges SET update_state = 'failed' WHERE id = $1", [bridgeId]);
}

export function startAbsence({ api, siteId }, returnAt) {
  return api.post(`/sites/${siteId}/absences`, { returnAt });
}
