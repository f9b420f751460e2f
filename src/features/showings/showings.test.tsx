import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import type { Showing } from '@/api/generated/api.schemas';
import { mockError, mockNetworkError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { buildShowing } from '@test/factories/showings';
import { renderScreen } from '@test/render';

import { RequestHelpScreen, ShowingFeesScreen, ShowingScreen, ShowingsScreen } from '.';
import { getDefaultWindowStart } from './requestForm';
import { formatTimeRange } from './showingText';

const ASSIGNMENT: Partial<Showing> = {
  role: 'assignee',
  status: 'accepted',
  invitationStatus: 'accepted',
  client: { name: 'Jordan Reyes', phone: '+16125550142' },
};

function mockLists(activeShowings: Showing[], earlierShowings: Showing[] = []) {
  mockResponse('get', '/showings/overview', { isPaused: false, activeShowings });
  mockResponse('get', '/showings/history', { items: earlierShowings, nextCursor: null });
}

function renderShowing(overrides: Partial<Showing>) {
  mockResponse('get', '/showings/showing-1', buildShowing(overrides));
  renderScreen(<ShowingScreen />, { routeParams: { showingId: 'showing-1' } });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function renderFilledRequestForm() {
  const user = buildCurrentUser();
  mockResponse('get', '/addresses/suggestions', { items: [] });
  mockResponse('get', '/me', user);
  renderScreen(<RequestHelpScreen />, {
    user: { ...user, office: { ...user.office, showingFeeCents: 45_00 } },
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Just an address' }));
  fireEvent.changeText(screen.getByLabelText('Address'), '77 Harbor Lane');
  fireEvent.changeText(screen.getByLabelText('Who they’ll meet'), 'Jordan Reyes');
}

beforeEach(() => mockResponse('get', '/me', buildCurrentUser()));

describe('inbox', () => {
  it('opens a showing after accepting it', async () => {
    mockLists([buildShowing()]);
    mockResponse('post', '/showings/showing-1/accept', buildShowing(ASSIGNMENT));
    renderScreen(<ShowingsScreen />);

    await pressButton('Accept');

    await waitFor(() => expect(router.push).toHaveBeenCalledWith('/showings/showing-1'));
  });

  it('marks the request as already taken when the acceptance loses', async () => {
    mockLists([buildShowing()]);
    mockError('post', '/showings/showing-1/accept', 409, 'already_taken');
    renderScreen(<ShowingsScreen />);
    await screen.findByText('77 Harbor Lane');
    mockLists([], [buildShowing({ status: 'accepted', invitationStatus: 'taken' })]);

    await pressButton('Accept');

    expect(await screen.findByText('Already taken')).toBeOnTheScreen();
    expect(toast.error).toHaveBeenCalledWith('Already taken. A colleague accepted first.');
  });

  it('pauses requests', async () => {
    mockLists([]);
    const requests = mockResponse('put', '/showings/pause', null);
    renderScreen(<ShowingsScreen />);

    fireEvent(await screen.findByRole('switch', { name: 'Take requests' }), 'valueChange', false);

    await waitFor(() => expect(requests[0]?.body).toEqual({ isPaused: true }));
  });
});

describe('request form', () => {
  it('sends the price that it displayed', async () => {
    const requests = mockResponse('post', '/showings', buildShowing({ role: 'requester' }), 201);
    renderFilledRequestForm();

    await pressButton('Send request · $45');

    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/showings/showing-1'));
    expect(requests[0]?.body).toMatchObject({ address: '77 Harbor Lane', expectedFeeCents: 45_00 });
  });

  it('keeps the input when there is no connection', async () => {
    mockNetworkError('post', '/showings');
    renderFilledRequestForm();

    await pressButton(/Send request/);

    expect(await screen.findByText(/Showings need a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('77 Harbor Lane');
  });

  it('reports every missing field at once', async () => {
    renderScreen(<RequestHelpScreen />);

    await pressButton(/Send request/);

    expect(await screen.findByText('Choose a transaction.')).toBeOnTheScreen();
    expect(screen.getByText('Say who they’ll meet.')).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('offers no completion before the window starts', async () => {
    renderShowing(ASSIGNMENT);

    await screen.findByRole('button', { name: 'I can’t make it' });

    expect(screen.queryByRole('button', { name: 'Complete with feedback' })).toBeNull();
  });

  it('completes a showing with feedback', async () => {
    const requests = mockResponse('post', '/showings/showing-1/complete', buildShowing(ASSIGNMENT));
    renderShowing({ ...ASSIGNMENT, windowStart: '2020-01-11T21:00:00Z' });

    await pressButton('Complete with feedback');
    fireEvent.press(screen.getByRole('radio', { name: 'Very interested' }));
    fireEvent.changeText(screen.getByLabelText('Feedback'), 'Loved the kitchen.');
    await pressButton('Send feedback');

    await waitFor(() => expect(toast.success).toHaveBeenCalled());
    expect(requests[0]?.body).toEqual({ clientInterest: 'high', feedback: 'Loved the kitchen.' });
  });

  it('tells the requester how many agents have yet to answer', async () => {
    renderShowing({
      role: 'requester',
      invitationStatus: null,
      nextBatchAt: '2027-01-11T16:30:00Z',
      routedTo: [
        { id: 'user-2', name: 'Linh Nguyễn', status: 'pending' },
        { id: 'user-3', name: 'Sean O’Connor', status: 'declined' },
      ],
    });

    expect(await screen.findByText('Waiting on 1 agent. We’ll ask more at 10:30 AM.')).toBeOnTheScreen();
  });
});

it.each([
  ['agent', 0],
  ['staff', 1],
] as const)('gives the role %s %d fee export buttons', async (role, expectedCount) => {
  mockResponse('get', '/showings/fees', { earnedCents: 0, owedCents: 0, fees: [] });
  renderScreen(<ShowingFeesScreen />, { user: buildCurrentUser({ role }) });

  await screen.findByText('No fees of your own');

  expect(screen.queryAllByRole('button', { name: 'Export everyone’s fees' })).toHaveLength(expectedCount);
});

it.each([
  ['2027-01-11T21:00:00Z', '2027-01-11T22:00:00Z', '3:00 – 4:00 PM'],
  ['2027-01-11T17:00:00Z', '2027-01-11T18:00:00Z', '11:00 AM – 12:00 PM'],
])('formats the window from %s to %s in office time', (windowStart, windowEnd, expectedText) => {
  expect(formatTimeRange(buildShowing({ windowStart, windowEnd }))).toBe(expectedText);
});

it.each([
  ['2027-01-11T16:20:00Z', '2027-01-11T18:00:00.000Z'],
  ['2027-01-11T08:00:00Z', '2027-01-11T15:00:00.000Z'],
  ['2027-01-12T02:00:00Z', '2027-01-12T15:00:00.000Z'],
])('defaults a request made at %s to the daytime start %s', (now, expectedStart) => {
  expect(getDefaultWindowStart(new Date(now), 'America/Chicago')).toBe(expectedStart);
});
