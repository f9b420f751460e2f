import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { delay, http } from 'msw';

import { Button } from '@/components/ui';
import { API_URL, mockError, mockResponse, mockServer } from '@test/api';
import { buildListing } from '@test/factories/listings';
import { renderScreen } from '@test/render';

import { ListingLookupResult } from './ListingLookupResult';
import { useListingLookup } from '../hooks/useListingLookup';

const handleListing = jest.fn();

function LookupForm() {
  const lookup = useListingLookup();
  function lookUpAndReset() {
    void lookup.lookUp('6412087').then(handleListing);
    lookup.reset();
  }
  return (
    <>
      <Button label="Look up" onPress={() => lookup.lookUp('6412087')} />
      <Button label="Look up and reset" onPress={lookUpAndReset} />
      <ListingLookupResult lookup={lookup} />
    </>
  );
}

async function pressButton(name: string) {
  renderScreen(<LookupForm />);
  await userEvent.press(screen.getByRole('button', { name }));
}

it('warns of a listing that is not active', async () => {
  mockResponse('get', '/listings/lookup', buildListing({ status: 'pending' }));

  await pressButton('Look up');

  expect(await screen.findByText('Pending')).toBeVisible();
});

it('offers no retry for an unknown number', async () => {
  mockError('get', '/listings/lookup', 404, 'listing_not_found');

  await pressButton('Look up');

  expect(await screen.findByText('The MLS has no listing with that number.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('shows the listing after a retry', async () => {
  mockError('get', '/listings/lookup', 503, 'mls_unavailable');
  await pressButton('Look up');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockResponse('get', '/listings/lookup', buildListing());

  await userEvent.press(retryButton);

  expect(await screen.findByText('Listed at $485,000 · 9 days')).toBeVisible();
});

it('stops waiting for an MLS that does not answer', async () => {
  mockServer.use(http.get(`${API_URL}/listings/lookup`, () => delay('infinite')));

  await pressButton('Look up');

  expect(await screen.findByText('The MLS can’t be reached right now.')).toBeVisible();
});

it('discards the answer to a lookup that was reset', async () => {
  mockResponse('get', '/listings/lookup', buildListing());

  await pressButton('Look up and reset');

  await waitFor(() => expect(handleListing).toHaveBeenCalledWith(null));
});
