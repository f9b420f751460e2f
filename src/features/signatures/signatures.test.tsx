import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SignatureRequest, SignatureSubject } from '@/api/generated/api.schemas';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import {
  buildPosition,
  buildSignatureRequest,
  buildSignatureSubject,
  buildSigner,
} from '@test/factories/documents';
import { renderScreen } from '@test/render';

import { SignatureCard } from './components/SignatureCard';
import { createPosition, movePosition, repeatOnEveryPage } from './positions';
import { RequestSignaturesScreen } from './screens/RequestSignaturesScreen';
import { SignInPersonScreen } from './screens/SignInPersonScreen';

const REFERENCE = { subjectType: 'document', subjectId: 'document-1' } as const;

beforeEach(() => void mockResponse('get', '/me', buildCurrentUser()));

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('SignatureCard', () => {
  function renderCard(latestRequest: SignatureRequest | null, subject = buildSignatureSubject()) {
    mockResponse('get', '/signature-subject', { subject, latestRequest });
    renderScreen(<SignatureCard {...REFERENCE} />);
  }

  it('names who is still to sign', async () => {
    const signers = [
      buildSigner({ status: 'signed' }),
      buildSigner({ id: 'signer-2', name: 'Sean O’Connor' }),
    ];

    renderCard(buildSignatureRequest({ signers }));

    expect(await screen.findByText('Waiting for Sean O’Connor.')).toBeVisible();
  });

  it('sends a reminder to a corrected address', async () => {
    const requests = mockResponse('post', '/signers/signer-1/link', buildSignatureRequest());
    renderCard(buildSignatureRequest({ signers: [buildSigner({ linkSentAt: '2027-01-10T16:00:00Z' })] }));
    await pressButton('Remind Linh Nguyễn');

    fireEvent.changeText(screen.getByLabelText('Email'), 'linh.nguyen@example.com');
    await pressButton('Send link');

    await waitFor(() => expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen());
    expect(requests[0]?.body).toEqual({ email: 'linh.nguyen@example.com' });
  });

  it('shows why a signer declined', async () => {
    const signers = [buildSigner({ status: 'declined', declineReason: 'The price is wrong' })];

    renderCard(buildSignatureRequest({ status: 'declined', signers }));

    expect(await screen.findByText('The price is wrong')).toBeVisible();
  });

  it('offers only an upload for a summary', async () => {
    renderCard(null, buildSignatureSubject({ uploadOnlyReason: 'This is a summary.' }));

    expect(await screen.findByRole('button', { name: 'Upload a signed copy' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Get signatures' })).toBeNull();
  });
});

describe('RequestSignaturesScreen', () => {
  function renderForm(subject: SignatureSubject = buildSignatureSubject()) {
    mockResponse('get', '/signature-subject', { subject, latestRequest: null });
    renderScreen(<RequestSignaturesScreen />, { routeParams: REFERENCE });
  }

  it('asks for an address before sending a link', async () => {
    renderForm();
    fireEvent.changeText(await screen.findByLabelText('Email of Linh Nguyễn'), '');

    await pressButton('Next: where they sign');

    expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeVisible();
  });

  it('cannot be sent while a signer has no place to sign', async () => {
    renderForm(buildSignatureSubject({ positions: [] }));

    await pressButton('Next: where they sign');

    expect(await screen.findByRole('button', { name: 'Send for signing' })).toBeDisabled();
  });

  it('hands over to the first signer in person', async () => {
    const requests = mockResponse('post', '/signature-requests', buildSignatureRequest(), 201);
    renderForm();
    await userEvent.press(await screen.findByRole('radio', { name: 'In person' }));
    await pressButton('Next: where they sign');

    await pressButton('Start signing');

    const params = { requestId: 'request-1', signerId: 'signer-1' };
    await waitFor(() =>
      expect(router.replace).toHaveBeenCalledWith({ pathname: '/signatures/sign', params }),
    );
    expect(requests[0]?.body).toMatchObject({
      fileId: 'file-1',
      signers: [{ index: 0, method: 'in_person' }],
    });
  });
});

describe('SignInPersonScreen', () => {
  const SIGNED_REQUEST = buildSignatureRequest({
    status: 'finalizing',
    signers: [buildSigner({ status: 'signed' })],
  });

  function renderSigning() {
    mockResponse('get', '/signature-requests/request-1', buildSignatureRequest());
    renderScreen(<SignInPersonScreen />, { routeParams: { requestId: 'request-1', signerId: 'signer-1' } });
  }

  async function openSignStep() {
    renderSigning();
    fireEvent(
      await screen.findByLabelText('I agree to sign this document electronically.'),
      'valueChange',
      true,
    );
    await pressButton('Next: read the document');
    await pressButton('Next: sign');
  }

  async function drawStroke() {
    const events = [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { x: 90, y: 60 },
      { state: State.END },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('Draw your signature here'), events));
  }

  it('waits for consent before showing the document', async () => {
    renderSigning();

    expect(await screen.findByRole('button', { name: 'Next: read the document' })).toBeDisabled();
  });

  it('sends a drawn signature', async () => {
    const requests = mockResponse('post', '/signers/signer-1/signature', SIGNED_REQUEST);
    await openSignStep();
    await drawStroke();

    await pressButton('Sign document');

    expect(await screen.findByText('You’ve signed. Thank you.')).toBeVisible();
    const strokes = [
      [
        { x: 10, y: 20 },
        { x: 90, y: 60 },
      ],
    ];
    expect(requests[0]?.body).toEqual({ hasConsented: true, signature: { strokes }, initials: null });
  });

  it('does not send a cleared drawing', async () => {
    const requests = mockError('post', '/signers/signer-1/signature', 422, 'validation_failed', {
      signature: 'Add your signature.',
    });
    await openSignStep();
    await drawStroke();

    await pressButton('Clear signature');
    await pressButton('Sign document');

    expect(await screen.findByText('Add your signature.')).toBeVisible();
    expect(requests[0]?.body).toMatchObject({ signature: { strokes: [] } });
  });
});

describe('positions', () => {
  const SIGNER = { role: 'buyer', index: 1, name: 'Sean O’Connor' } as const;
  const PAGE_SIZE = { width: 500, height: 1000 };

  it('centres a new box on the tap', () => {
    const position = createPosition('signature', SIGNER, 2, { x: 250, y: 800 }, PAGE_SIZE);

    expect(position).toMatchObject({
      signerIndex: 1,
      pageNumber: 2,
      left: expect.closeTo(0.36),
      top: expect.closeTo(0.7895, 4),
    });
  });

  it('stops a dragged box at the page’s edges', () => {
    expect(movePosition(buildPosition(), { x: 900, y: -900 }, PAGE_SIZE)).toMatchObject({
      left: 0.7,
      top: 0,
    });
  });

  it('repeats initials only on pages that lack them', () => {
    const initials = buildPosition({ kind: 'initials', pageNumber: 2 });

    const copies = repeatOnEveryPage(initials, 3, [
      initials,
      buildPosition({ kind: 'initials', signerIndex: 1 }),
    ]);

    expect(copies.map(({ pageNumber }) => pageNumber)).toEqual([1, 3]);
  });
});
