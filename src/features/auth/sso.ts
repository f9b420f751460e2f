/** Single sign-on in the system browser. The link back carries a one-time code, bound to this app by PKCE. */
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/errors';
import { completeSsoSignIn, startSsoSignIn } from '@/api/generated/api';
import type { SsoFlowInput, SsoRedirect, TokenPair } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';

const CALLBACK_PATH = 'sso';

interface ProviderResult {
  code: string;
  codeVerifier: string;
}

/** Resolves with `null` if the user closes the browser, and rejects with the error that the link names. */
export async function visitIdentityProvider(
  startFlow: (flowInput: SsoFlowInput) => Promise<SsoRedirect>,
): Promise<ProviderResult | null> {
  const { browser } = getDevice();
  const redirectUri = browser.createAppLink(CALLBACK_PATH);
  const codeVerifier = randomUUID() + randomUUID();
  const { authorizationUrl } = await startFlow({
    redirectUri,
    codeChallenge: await createCodeChallenge(codeVerifier),
  });
  const link = await browser.openAuthSession(authorizationUrl, redirectUri);
  if (link === null) return null;
  const { searchParams } = new URL(link);
  const errorCode = searchParams.get('error');
  if (errorCode) throw new ApiError(401, errorCode, `single sign-on returned error=${errorCode}`);
  return { code: searchParams.get('code') ?? '', codeVerifier };
}

export async function signInWithSso(email: string, { forceLogin = false } = {}): Promise<TokenPair | null> {
  const result = await visitIdentityProvider((flowInput) =>
    startSsoSignIn({ ...flowInput, email, forceLogin }),
  );
  return result && completeSsoSignIn({ ...result, deviceName: getDevice().deviceName });
}

/** Android also hands the browser session's link to the router, which has to stay where it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.split('?')[0]?.endsWith(`/${CALLBACK_PATH}`) ? null : path;
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
