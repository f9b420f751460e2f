"""Decodes, orients and encodes images. Every function takes bytes and is safe on any thread."""

from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from dormer.files.errors import FileRejectedError, FileRejection
from dormer.files.models import JPEG_MIME_TYPE, PNG_MIME_TYPE

MAX_PIXEL_COUNT = 70_000_000
MAX_STORED_EDGE_PIXELS = 4096
JPEG_QUALITY = 85
PDF_PAGE_LONG_EDGE_INCHES = 11

JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
# The `ftyp` box of ISO/IEC 23008-12, at offset 4.
HEIC_SIGNATURES = (b"ftypheic", b"ftypheix", b"ftypheim", b"ftypheis", b"ftyphevc", b"ftypmif1", b"ftypmsf1")

register_heif_opener()


def has_image_signature(content: bytes) -> bool:
    return content.startswith((JPEG_SIGNATURE, PNG_SIGNATURE)) or content[4:12] in HEIC_SIGNATURES


def normalize_image(content: bytes) -> tuple[bytes, str]:
    """Return the image upright and without metadata, and its MIME type. HEIC becomes JPEG."""
    image = _decode_image(content)
    image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
    if content.startswith(PNG_SIGNATURE):
        return encode_png(image), PNG_MIME_TYPE
    return encode_jpeg(image), JPEG_MIME_TYPE


def resize_image(content: bytes, max_edge_pixels: int) -> bytes:
    """Return a JPEG that fits within `max_edge_pixels` on both axes."""
    image = _decode_image(content)
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    return encode_jpeg(image)


def convert_image_to_pdf(content: bytes) -> bytes:
    """Return one page with the image's aspect ratio, so that relative positions carry over."""
    image = _flatten_on_white(_decode_image(content))
    image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
    output = BytesIO()
    image.save(output, "PDF", resolution=max(image.size) / PDF_PAGE_LONG_EDGE_INCHES, quality=JPEG_QUALITY)
    return output.getvalue()


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    _flatten_on_white(image).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    """Return upright RGB or RGBA pixels, with no EXIF, XMP or other metadata."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                message = f"size={source.size} exceeds {MAX_PIXEL_COUNT} pixels"
                raise FileRejectedError(FileRejection.TOO_MANY_PIXELS, message)
            image = ImageOps.exif_transpose(source)
    except Image.DecompressionBombError as error:
        raise FileRejectedError(FileRejection.TOO_MANY_PIXELS, str(error)) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise FileRejectedError(FileRejection.DAMAGED, f"image cannot be decoded: {error}") from error
    if image.mode == "I;16":
        # `convert` clips 16-bit samples, which would turn a greyscale scan white.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.info.clear()
    return image


def _flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
