import { apiClient } from './apiClient';

export function requestSignInChallenge() {
  return apiClient.post('/auth/passkey/options');
}

export function verifySignIn({ challengeId, credential }) {
  return apiClient.post('/auth/passkey/verify', { challengeId, credential });
}

export function requestRegistrationChallenge() {
  return apiClient.post('/account/passkeys/options');
}

export function verifyRegistration({ challengeId, credential }) {
  return apiClient.post('/account/passkeys/verify', { challengeId, credential });
}

export function fetchPasskeys() {
  return apiClient.get('/account/passkeys');
}

export function deletePasskey(passkeyId) {
  return apiClient.delete(`/account/passkeys/${passkeyId}`);
}
