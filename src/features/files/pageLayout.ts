const LETTER_ASPECT_RATIO = 8.5 / 11;
// A fraction of the list's width, so that the whole layout scales with the zoom.
const MARGIN_RATIO = 0.03;

export interface PageFrame {
  pageNumber: number;
  /** The top of the page's row, which is a margin followed by the page. */
  offset: number;
  margin: number;
  width: number;
  height: number;
}

/** A page that has not loaded yet is assumed to have the shape of the one before it. */
export function calculatePageFrames(
  pageCount: number,
  listWidth: number,
  aspectRatios: Partial<Record<number, number>>,
): PageFrame[] {
  const margin = listWidth * MARGIN_RATIO;
  const width = listWidth - 2 * margin;
  const frames: PageFrame[] = [];
  let offset = 0;
  let aspectRatio = LETTER_ASPECT_RATIO;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    aspectRatio = aspectRatios[pageNumber] ?? aspectRatio;
    const height = width / aspectRatio;
    frames.push({ pageNumber, offset, margin, width, height });
    offset += margin + height;
  }
  return frames;
}

export function findPageAtOffset(frames: readonly PageFrame[], offset: number): number {
  return frames.filter((frame) => frame.offset <= offset).length || 1;
}

/** Returns the scroll offset that keeps the content under `focalPoint` in place when it scales by `factor`. */
export function scaleScrollOffset(offset: number, focalPoint: number, factor: number): number {
  return Math.max((offset + focalPoint) * factor - focalPoint, 0);
}
