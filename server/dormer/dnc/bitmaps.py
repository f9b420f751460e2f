"""An area code's listed numbers as one bit per seven-digit local number.

The bitmap is stored in compressed segments, so that a lookup reads a few kilobytes.
"""

import zlib
from collections.abc import Iterator

import numpy as np
from numpy.typing import NDArray

LOCAL_NUMBER_COUNT = 10_000_000
SEGMENT_BIT_COUNT = 100_000

# Indexed by local number.
Bitmap = NDArray[np.bool_]


def create_empty_bitmap() -> Bitmap:
    return np.zeros(LOCAL_NUMBER_COUNT, np.bool_)


def encode_segments(bitmap: Bitmap) -> Iterator[tuple[int, bytes]]:
    """Yield `(segment_index, compressed_bits)` for each segment that has a set bit."""
    for segment_index, segment in enumerate(np.packbits(bitmap.reshape(-1, SEGMENT_BIT_COUNT), axis=1)):
        if segment.any():
            # Listed numbers form no repeated strings, so run-length encoding is both faster and smaller.
            compressor = zlib.compressobj(strategy=zlib.Z_RLE)
            yield segment_index, compressor.compress(segment.tobytes()) + compressor.flush()


def is_bit_set(compressed_bits: bytes, bit_index: int) -> bool:
    byte_index, bit_offset = divmod(bit_index, 8)
    return bool(zlib.decompress(compressed_bits)[byte_index] & (0x80 >> bit_offset))
