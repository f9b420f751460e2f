import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDevice, type LocalFile } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { FileUploadSheet } from './FileUploadSheet';

const PDF: LocalFile = {
  uri: 'file:///survey.pdf',
  name: 'Survey.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
};

const onUploaded = jest.fn();

function getFileServices() {
  return jest.mocked(getDevice().files);
}

function pressButton(name: string | RegExp) {
  return screen.findByRole('button', { name }).then((button) => userEvent.press(button));
}

function renderSheet() {
  renderScreen(
    <FileUploadSheet
      title="Add a document"
      asksForName
      buildTarget={(name) => ({ path: `/uploads?name=${name}` })}
      onUploaded={onUploaded}
      onClose={jest.fn()}
    />,
  );
}

async function chooseFile(file: LocalFile) {
  getFileServices().pickDocuments.mockResolvedValue({ status: 'picked', files: [file] });
  renderSheet();
  await pressButton(/Choose a file/);
}

async function scanPages(...names: string[]) {
  const { takePhoto, shrinkPhoto } = getFileServices();
  shrinkPhoto.mockImplementation(async (file) => ({ ...file, name: `small-${file.name}` }));
  renderSheet();
  for (const [index, name] of names.entries()) {
    const photo = { uri: `file:///${name}`, name, mimeType: 'image/jpeg', sizeBytes: 1024 };
    takePhoto.mockResolvedValueOnce({ status: 'picked', files: [photo] });
    await pressButton(index === 0 ? /Scan with the camera/ : 'Add a page');
    await screen.findByText(`Page ${index + 1}`);
  }
}

async function uploadAndListPartNames() {
  mockResponse('post', '/uploads', {}, 201);
  await pressButton('Upload');
  await waitFor(() => expect(onUploaded).toHaveBeenCalled());
  return getFileServices().appendToFormData.mock.calls.map(([, , file]) => file.name);
}

it('names a file after itself', async () => {
  const requests = mockResponse('post', '/uploads', { id: 'document-1' }, 201);
  await chooseFile(PDF);

  await pressButton('Upload');

  await waitFor(() => expect(onUploaded).toHaveBeenCalledWith({ id: 'document-1' }));
  expect(requests[0]?.url.searchParams.get('name')).toBe('Survey');
});

it('uploads scanned pages shrunk and in order', async () => {
  await scanPages('one.jpg', 'two.jpg');

  expect(await uploadAndListPartNames()).toEqual(['small-one.jpg', 'small-two.jpg']);
});

it('leaves out a removed page', async () => {
  await scanPages('blurred.jpg', 'sharp.jpg');

  await pressButton('Remove page 1');

  expect(await uploadAndListPartNames()).toEqual(['small-sharp.jpg']);
});

it('opens the file picker when the camera is denied', async () => {
  getFileServices().takePhoto.mockResolvedValue({ status: 'denied' });
  getFileServices().pickDocuments.mockResolvedValue({ status: 'picked', files: [PDF] });
  renderSheet();

  await pressButton(/Scan with the camera/);

  expect(await screen.findByText('Survey.pdf')).toBeVisible();
  expect(screen.getByText('Dormer can’t use your camera')).toBeVisible();
});

it('refuses an oversized file without sending it', async () => {
  const requests = mockResponse('post', '/uploads', {}, 201);
  await chooseFile({ ...PDF, sizeBytes: 26 * 1024 * 1024 });

  await pressButton('Upload');

  expect(await screen.findByText(/more than 25 MB/)).toBeVisible();
  expect(requests).toHaveLength(0);
});

it.each([
  ['file_password_protected', /protected by a password/],
  ['file_damaged', /damaged/],
  ['file_type_unsupported', /isn’t a PDF, JPEG, PNG or HEIC/],
])('explains %s', async (code, expectedText) => {
  mockError('post', '/uploads', 422, code);
  await chooseFile(PDF);

  await pressButton('Upload');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('retries with the same idempotency key', async () => {
  const requests = mockError('post', '/uploads', 503, 'service_unavailable');
  await chooseFile(PDF);
  await pressButton('Upload');

  await pressButton('Try again');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]?.headers.get('Idempotency-Key')).toBe(
    requests[0]?.headers.get('Idempotency-Key') ?? 'missing',
  );
});

it('takes a new idempotency key when the name changes', async () => {
  const requests = mockError('post', '/uploads', 503, 'service_unavailable');
  await chooseFile(PDF);
  await pressButton('Upload');
  await screen.findByRole('button', { name: 'Try again' });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Plat');
  await pressButton('Try again');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]?.headers.get('Idempotency-Key')).not.toBe(requests[0]?.headers.get('Idempotency-Key'));
});
