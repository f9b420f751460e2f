import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDevice } from '@/device';
import { API_URL, mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { calculatePageFrames, findPageAtOffset, scaleScrollOffset } from '../pageLayout';
import { FileViewerScreen } from './FileViewerScreen';

function renderViewer(overrides: Record<string, string> = {}) {
  const routeParams = {
    title: 'Floor plan',
    recordPath: '/documents/document-1',
    pageCount: '2',
    mimeType: 'application/pdf',
    version: 'file-1',
    ...overrides,
  };
  renderScreen(<FileViewerScreen />, { routeParams });
}

it('shows the pages once it has a size', () => {
  renderViewer();

  fireEvent(screen.getByTestId('page-list'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });

  expect(screen.getByLabelText('Page 2 of 2')).toBeOnTheScreen();
});

it('shares the original file with the extension of its type', async () => {
  mockResponse('get', '/health/authenticated', {});
  renderViewer({ mimeType: 'image/png' });

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() =>
    expect(getDevice().files.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${API_URL}/documents/document-1/content`, fileName: 'Floor plan.png' }),
    ),
  );
});

it.each(['https://files.example/report', '//files.example'])('refuses the record path %s', (recordPath) => {
  renderViewer({ recordPath });

  expect(screen.getByText('This link doesn’t open a document')).toBeVisible();
});

describe('page layout', () => {
  it('stacks pages of different shapes', () => {
    const frames = calculatePageFrames(3, 100, { 1: 1, 2: 2 });

    expect(frames.map(({ offset, height }) => [offset, height])).toEqual([
      [0, 94],
      [97, 47],
      [147, 47],
    ]);
  });

  it('finds the page at an offset', () => {
    expect(findPageAtOffset(calculatePageFrames(3, 100, { 1: 1 }), 120)).toBe(2);
  });

  it('keeps the focal point in place when zooming', () => {
    expect(scaleScrollOffset(100, 50, 2)).toBe(250);
  });
});
