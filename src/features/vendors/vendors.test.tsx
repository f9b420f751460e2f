import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDevice } from '@/device';
import { mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { VendorSheet } from './components/VendorSheet';

it('keeps the form open and adds nothing when a duplicate warning is declined', async () => {
  mockResponse('get', '/vendors/categories', {
    items: [{ category: 'plumbing', label: 'Plumbing', vendorCount: 1 }],
  });
  mockResponse('post', '/vendors/duplicate-checks', {
    items: [{ name: 'Birch Plumbing', categoryLabel: 'Plumbing' }],
  });
  const requests = mockResponse('post', '/vendors', {}, 201);
  const confirm = jest.mocked(getDevice().confirmAction).mockResolvedValue(false);
  renderScreen(<VendorSheet onClose={jest.fn()} />);
  await userEvent.paste(screen.getByLabelText('Business name'), 'Birch Plumbing LLC');
  await userEvent.press(await screen.findByRole('radio', { name: 'Plumbing' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(confirm).toHaveBeenCalledWith(expect.objectContaining({ message: 'Birch Plumbing · Plumbing' })),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(requests).toEqual([]);
});
