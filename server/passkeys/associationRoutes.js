import { Router } from 'express';
import { ApiError } from '../http/apiError.js';

const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

/** Serves the files that iOS and Android read before they let the app use this domain's passkeys. */
export function createAssociationRouter({ config }) {
  const { applicationId, appleTeamId, androidCertificateFingerprints } = config;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (request, response) => {
    if (!appleTeamId) throw new ApiError(404, 'notFound', 'APPLE_TEAM_ID is not set');
    response.json({ webcredentials: { apps: [`${appleTeamId}.${applicationId}`] } });
  });

  router.get('/.well-known/assetlinks.json', (request, response) => {
    if (androidCertificateFingerprints.length === 0) {
      throw new ApiError(404, 'notFound', 'ANDROID_CERT_FINGERPRINTS is not set');
    }
    const target = {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    response.json([{ relation: ANDROID_RELATIONS, target }]);
  });

  return router;
}
