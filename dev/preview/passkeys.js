function handleBrowserError({ name, message }) {
  if (name === 'NotAllowedError') return null;
  const code = name === 'InvalidStateError' ? 'passkeyExists' : 'passkeyFailed';
  throw Object.assign(new Error(message), { code });
}

async function createCredential(options) {
  const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
  const credential = await navigator.credentials.create({ publicKey }).catch(handleBrowserError);
  return credential && credential.toJSON();
}

async function getCredential(options) {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
  const credential = await navigator.credentials.get({ publicKey }).catch(handleBrowserError);
  return credential && credential.toJSON();
}

/** The browser's WebAuthn. The page's host must be that of the server's PUBLIC_URL: `localhost`. */
export const passkeys = {
  isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  createCredential,
  getCredential,
};
