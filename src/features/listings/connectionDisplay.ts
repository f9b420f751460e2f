import type {
  MlsConnection,
  MlsConnectionTestFailure,
  MlsConnectionVendor,
} from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';

export const VENDORS: Record<MlsConnectionVendor, { label: string; description: string }> = {
  bridge: {
    label: 'Bridge',
    description: 'Use the server token, and the address that ends in your dataset’s name.',
  },
  trestle: { label: 'Trestle', description: 'Use the client ID and secret of your Web API feed.' },
  mls_grid: { label: 'MLS Grid', description: 'The feed has to allow a search by listing number.' },
  spark: { label: 'Spark', description: 'Use the access token and the RESO Web API address.' },
  standard: { label: 'Other', description: 'Any MLS that offers the RESO Web API.' },
};

type TestFailure = NonNullable<MlsConnectionTestFailure>;

/** What is wrong, and what to do about it. */
export const TEST_FAILURE_TEXTS: Record<TestFailure, { problem: string; advice: string }> = {
  forbidden_address: {
    problem: 'That address isn’t allowed.',
    advice: 'The API and token addresses have to start with https:// and be on the public internet.',
  },
  unreachable: {
    problem: 'Nothing answers at that address.',
    advice: 'Check the spelling of the API and token addresses.',
  },
  timeout: { problem: 'The MLS took more than 8 seconds.', advice: 'Try again in a few minutes.' },
  credentials_rejected: {
    problem: 'The MLS rejected the credentials.',
    advice: 'Copy them again from your MLS’s developer portal. They may have expired.',
  },
  token_endpoint_invalid: {
    problem: 'The token address didn’t return a token.',
    advice: 'Check it against your MLS’s instructions. It usually ends in /token.',
  },
  access_denied: {
    problem: 'These credentials can’t read listings.',
    advice: 'Ask your MLS whether the data license is approved and active.',
  },
  resource_not_found: {
    problem: 'There are no listings at that address.',
    advice: 'Enter the API’s base address, without /Property at the end.',
  },
  query_rejected: {
    problem: 'The MLS refused a search by listing number.',
    advice: 'Check the provider and the originating system. Broker-only feeds can’t be searched this way.',
  },
  rate_limited: { problem: 'The MLS is limiting requests.', advice: 'Wait a minute and try again.' },
  server_error: { problem: 'The MLS answered with an error.', advice: 'Try again later, or ask your MLS.' },
  invalid_response: {
    problem: 'That address isn’t a RESO Web API.',
    advice: 'It may be the MLS’s website. Ask your MLS for the API address.',
  },
  response_too_large: {
    problem: 'The MLS’s answer was too large.',
    advice: 'Check the provider and the address.',
  },
  empty_feed: {
    problem: 'The MLS answered, but with no listings.',
    advice: 'Check the originating system, or ask your MLS whether the feed is live.',
  },
  ambiguous_listing: {
    problem: 'Several listings share one number.',
    advice: 'Enter the originating system of your MLS.',
  },
};

export function getConnectionTag({ testedAt, testFailure }: MlsConnection): TagProps {
  if (testedAt === null) return { label: 'Not tested', tone: 'pending' };
  return testFailure
    ? { label: 'Test failed', tone: 'negative' }
    : { label: 'Test passed', tone: 'positive' };
}
