import type { ErrorMessages } from '@/api/errors';
import type { SsoConnectionProtocol } from '@/api/generated/api.schemas';
import type { Option } from '@/components/ui';

export const PROTOCOL_OPTIONS: Option<SsoConnectionProtocol>[] = [
  { value: 'oidc', label: 'OpenID Connect', description: 'The simplest, if your provider offers it.' },
  {
    value: 'saml',
    label: 'SAML',
    description: 'Send the work email as the Name ID or an “email” attribute.',
  },
  {
    value: 'oauth2',
    label: 'OAuth 2',
    description: 'For a provider with a user info address and no OpenID.',
  },
];

export const SSO_SETTINGS_ERROR_MESSAGES: ErrorMessages = {
  sso_enforced: 'Turn single sign-on off before changing it.',
  sso_not_tested: 'Pass a test sign-in yourself first, so you can’t be locked out.',
  sso_not_configured: 'Connect your provider first.',
};
