import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { SignatureRequest, TransactionDocument } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';
import { API_URL, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { buildDocument, buildSignatureRequest, buildSigner } from '@test/factories/documents';
import { renderScreen } from '@test/render';

import { DocumentsTab } from './DocumentsTab';

function mockDocuments(items: TransactionDocument[]) {
  mockResponse('get', '/transactions/transaction-1/documents', { items, nextCursor: null });
}

function renderTab(documents: TransactionDocument[], requests: SignatureRequest[] = []) {
  mockResponse('get', '/me', buildCurrentUser());
  mockDocuments(documents);
  mockResponse('get', '/transactions/transaction-1/signature-requests', { items: requests });
  renderScreen(
    <DocumentsTab
      transaction={{ id: 'transaction-1', address: '905 Alder Court', timezone: 'America/Chicago' }}
    />,
  );
}

async function chooseAction(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: 'More actions for Inspection report' }));
  await userEvent.press(screen.getByRole('button', { name }));
}

it('explains an empty list', async () => {
  renderTab([]);

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('dates a document in the property’s time zone', async () => {
  renderTab([buildDocument({ createdAt: '2020-03-05T03:00:00Z' })]);

  expect(await screen.findByText('3 pages · Added Wed, Mar 4, 2020')).toBeVisible();
});

it('shows how many have signed', async () => {
  const signers = [buildSigner({ status: 'signed' }), buildSigner({ id: 'signer-2' })];

  renderTab([buildDocument()], [buildSignatureRequest({ signers })]);

  expect(await screen.findByText('3 pages · 1 of 2 signed')).toBeVisible();
});

it('shows the new name after a rename', async () => {
  renderTab([buildDocument()]);
  const requests = mockResponse('patch', '/documents/document-1', buildDocument());
  await chooseAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Radon test');
  mockDocuments([buildDocument({ name: 'Radon test' })]);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Radon test')).toBeVisible();
  expect(requests[0]?.body).toEqual({ name: 'Radon test' });
});

it('keeps a document when its deletion is not confirmed', async () => {
  jest.mocked(getDevice().confirmAction).mockResolvedValue(false);
  const requests = mockResponse('delete', '/documents/document-1', null);
  renderTab([buildDocument()]);

  await chooseAction('Delete');

  await waitFor(() => expect(getDevice().confirmAction).toHaveBeenCalled());
  expect(requests).toHaveLength(0);
});

it('offers to archive a retained document', async () => {
  jest.mocked(getDevice().confirmAction).mockResolvedValue(false);
  renderTab([buildDocument({ isRetained: true })]);

  await chooseAction('Archive');

  await waitFor(() =>
    expect(getDevice().confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Archive “Inspection report”?' }),
    ),
  );
});

it('shares the export under the address', async () => {
  mockResponse('get', '/health/authenticated', {});
  renderTab([buildDocument()]);

  await userEvent.press(await screen.findByRole('button', { name: 'Export all as a ZIP' }));

  await waitFor(() =>
    expect(getDevice().files.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `${API_URL}/transactions/transaction-1/export`,
        fileName: '905 Alder Court.zip',
      }),
    ),
  );
});
