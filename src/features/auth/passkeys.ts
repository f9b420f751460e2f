/** Joins the API's passkey ceremonies to the phone's. Each resolves with `null` if the user cancels. */
import { ApiError } from '@/api/errors';
import { completePasskeySignIn, startPasskeySignIn } from '@/api/generated/api';
import type {
  PasskeyAssertionInput,
  PasskeyAttestationInput,
  PasskeyCreationOptions,
  TokenPair,
} from '@/api/generated/api.schemas';
import { getDevice } from '@/device';

export async function requestPasskeyAssertion(): Promise<PasskeyAssertionInput | null> {
  const { challengeId, challenge, rpId } = await startPasskeySignIn();
  const credential = await getDevice()
    .passkeys.get({ challenge, rpId, userVerification: 'required' })
    .catch(convertDeviceError);
  if (!credential) return null;
  const { clientDataJSON, authenticatorData, signature } = credential.response;
  return {
    challengeId,
    credentialId: credential.rawId,
    clientDataJson: clientDataJSON,
    authenticatorData,
    signature,
  };
}

export async function signInWithPasskey(): Promise<TokenPair | null> {
  const assertion = await requestPasskeyAssertion();
  return assertion && completePasskeySignIn({ assertion, deviceName: getDevice().deviceName });
}

export async function createPasskey(
  options: PasskeyCreationOptions,
): Promise<PasskeyAttestationInput | null> {
  const { passkeys, deviceName } = getDevice();
  const credential = await passkeys
    .create({
      challenge: options.challenge,
      rp: { id: options.rpId, name: 'Dormer' },
      user: { id: options.userHandle, name: options.userName, displayName: options.userDisplayName },
      pubKeyCredParams: options.algorithms.map((alg) => ({ type: 'public-key', alg })),
      excludeCredentials: options.excludedCredentialIds.map((id) => ({ type: 'public-key', id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      attestation: 'none',
    })
    .catch(convertDeviceError);
  return (
    credential && {
      challengeId: options.challengeId,
      name: deviceName ?? 'My phone',
      credentialId: credential.rawId,
      clientDataJson: credential.response.clientDataJSON,
      attestationObject: credential.response.attestationObject,
    }
  );
}

/** react-native-passkeys rejects a cancellation: iOS names it in `code`, and Android in `message`. */
function convertDeviceError(error: Error & { code?: unknown }): null {
  if (/user_?cancel/i.test(`${String(error.code)} ${error.message}`)) return null;
  throw new ApiError(null, 'passkey_unavailable', error.message);
}
