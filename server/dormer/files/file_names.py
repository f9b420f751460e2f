import mimetypes
import re

# Characters that Windows, Android or a ZIP archive does not allow in a file name.
RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*]')
UPLOAD_EXTENSION = re.compile(r"\.(pdf|jpe?g|png|heic|heif)$", re.IGNORECASE)
MAX_STEM_LENGTH = 120


def remove_extension(name: str) -> str:
    return UPLOAD_EXTENSION.sub("", name)


def build_file_name(name: str, mime_type: str) -> str:
    """Return `name` as a portable file name with the extension of `mime_type`."""
    extension = mimetypes.guess_extension(mime_type) or ""
    words = RESERVED_CHARACTERS.sub(" ", remove_extension(name).removesuffix(extension)).split()
    stem = " ".join(words)[:MAX_STEM_LENGTH].strip(". ")
    return f"{stem or 'Document'}{extension}"
