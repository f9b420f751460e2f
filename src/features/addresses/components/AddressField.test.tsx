import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { AddressField } from './AddressField';
import { PostalCodeField } from './LocalityFields';

const LINDEN = { address: '4128 Linden Avenue', city: 'Minneapolis', stateCode: 'MN', postalCode: '55410' };
const handleSelection = jest.fn();

function AddressForm() {
  const { control } = useForm({ defaultValues: { address: '', postalCode: '' } });
  return (
    <>
      <AddressField control={control} name="address" label="Address" onSelect={handleSelection} />
      <PostalCodeField control={control} name="postalCode" label="ZIP" onLocalityFound={handleSelection} />
    </>
  );
}

function typeAddress() {
  mockResponse('get', '/addresses/suggestions', { items: [LINDEN] });
  renderScreen(<AddressForm />);
  fireEvent.changeText(screen.getByLabelText('Address'), '4128 lin');
}

it('takes the street line of a suggestion and reports the rest', async () => {
  typeAddress();

  await userEvent.press(await screen.findByText('Minneapolis, MN 55410'));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('4128 Linden Avenue');
  expect(handleSelection).toHaveBeenCalledWith(LINDEN);
});

it('keeps the typed text when the suggestions are dismissed', async () => {
  typeAddress();

  await userEvent.press(await screen.findByRole('button', { name: 'Keep what I typed' }));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('4128 lin');
  expect(screen.queryByText('4128 Linden Avenue')).toBeNull();
});

it('reports the locality of a pasted ZIP+4 code', async () => {
  const requests = mockResponse('get', '/addresses/localities', { city: 'Edina' });
  renderScreen(<AddressForm />);

  fireEvent.changeText(screen.getByLabelText('ZIP'), '55436-1200');

  await waitFor(() => expect(handleSelection).toHaveBeenCalledWith({ city: 'Edina' }));
  expect(requests[0]?.url.search).toBe('?postalCode=55436');
});
