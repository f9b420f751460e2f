import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { DncCheck, DncImport } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { CheckScreen, InquiryHistoryScreen, NationalListScreen } from '.';

const staff = buildCurrentUser({ role: 'staff' });
const clearCheck: DncCheck = {
  id: 'check-1',
  phoneE164: '+16125550142',
  result: 'clear',
  listDate: '2026-12-01',
  isStale: false,
  userName: 'Maya Olson',
  createdAt: '2027-01-11T16:00:00Z',
  entry: null,
};
const runningImport: DncImport = {
  id: 'import-1',
  fileName: '612.txt',
  status: 'processing',
  progressPercent: 40,
  phoneNumberCount: 0,
  areaCodeCount: 0,
  failureReason: null,
  needsConfirmation: false,
  createdAt: '2027-01-11T16:00:00Z',
};

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

describe('CheckScreen', () => {
  beforeEach(() => void mockResponse('get', '/dnc/inquiries', { items: [], nextCursor: null }));

  async function submitPhone(phone = '6125550142') {
    renderScreen(<CheckScreen />);
    fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
    await pressButton('Check number');
  }

  it.each([
    ['internal', 'Do not call'],
    ['national', 'Do not call'],
    ['not_covered', 'Area code not covered'],
  ])('offers no call for the result %s', async (result, headline) => {
    mockResponse('post', '/dnc/checks', { ...clearCheck, result });
    await submitPhone();

    expect(await screen.findByText(headline)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  it('warns beside a clear result from stale data', async () => {
    mockResponse('post', '/dnc/checks', { ...clearCheck, isStale: true });
    await submitPhone();

    expect(await screen.findByText('Clear on an old list')).toBeVisible();
    expect(screen.getByText(/from Dec 1, 2026, more than 31 days ago/)).toBeVisible();
  });

  it('hides the result when the number changes', async () => {
    mockResponse('post', '/dnc/checks', clearCheck);
    await submitPhone();
    await screen.findByText('Clear to call');

    fireEvent.changeText(screen.getByLabelText('Phone number'), '6125550143');

    await waitFor(() => expect(screen.queryByText('Clear to call')).toBeNull());
  });

  it('sends pasted text with an extension unchanged', async () => {
    const requests = mockResponse('post', '/dnc/checks', clearCheck);
    await submitPhone('612-555-0142 ext. 12');
    await screen.findByText('Clear to call');

    expect(requests[0]?.body).toEqual({ phone: '612-555-0142 ext. 12' });
  });

  it('shows the refusal of an invalid number', async () => {
    mockError('post', '/dnc/checks', 422, 'validation_failed', { phone: 'Enter a 10-digit number' });
    await submitPhone('555');

    expect(await screen.findByText('Enter a 10-digit number')).toBeVisible();
  });

  it('turns a clear result into an internal one when the number is added', async () => {
    const { phoneE164, createdAt } = clearCheck;
    const entry = { id: 'entry-1', phoneE164, createdAt, reason: 'Asked', addedByName: 'Maya Olson' };
    mockResponse('post', '/dnc/checks', clearCheck);
    mockResponse('post', '/dnc/entries', entry, 201);
    await submitPhone();

    await pressButton('Add to internal list');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Asked');
    await pressButton('Add number');

    expect(await screen.findByText('Do not call')).toBeVisible();
  });

  it('says that a check needs a connection', async () => {
    renderScreen(<CheckScreen />);
    await screen.findByText('No checks yet');

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Checking a number needs a connection.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Check number' })).toBeDisabled();
  });
});

describe('NationalListScreen', () => {
  function renderWithImport(latestImport: DncImport | null) {
    mockResponse('get', '/dnc/national-list', { accountNumber: null, areaCodes: [], latestImport });
    renderScreen(<NationalListScreen />, { user: staff });
  }

  it('shows the progress of a running import', async () => {
    renderWithImport(runningImport);

    expect(await screen.findByRole('progressbar', { name: 'Importing' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('refuses a file over the limit without uploading it', async () => {
    const file = { uri: 'file:///us.txt', name: 'us.txt', mimeType: 'text/plain', sizeBytes: 3e9 };
    jest.mocked(getDevice().files.pickDocuments).mockResolvedValue({ status: 'picked', files: [file] });
    renderWithImport(null);

    await pressButton('Upload a registry file');

    expect(await screen.findByText(/over 250 MB/)).toBeVisible();
  });
});

it('exports the history with the chosen result filter', async () => {
  mockResponse('post', '/dnc/inquiries/search', { items: [clearCheck], nextCursor: null });
  mockResponse('get', '/health/authenticated', {});
  renderScreen(<InquiryHistoryScreen />, { user: staff });

  await userEvent.press(screen.getByRole('radio', { name: 'Clear' }));
  await screen.findByText('(612) 555-0142');
  await pressButton('Export as CSV');

  const download = expect.objectContaining({ url: 'http://api.test/dnc/inquiries/export?result=clear' });
  await waitFor(() => expect(getDevice().files.shareDownload).toHaveBeenCalledWith(download));
});
