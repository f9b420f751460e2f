import type { ConfigContext } from 'expo/config';

/** iOS offers a domain's passkeys only to an app that is built with that domain. */
export default function extendConfig({ config }: ConfigContext) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const passkeyDomain =
    process.env.PASSKEY_RP_ID ?? (apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : null);
  if (!passkeyDomain) return config;
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] } };
}
