from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id minimum: 19 MiB, two passes.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return _hasher.hash(_encode_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    try:
        _hasher.verify(password_hash or _get_placeholder_hash(), _encode_password(password))
    except VerifyMismatchError:
        return False
    return password_hash is not None


def _encode_password(password: str) -> bytes:
    return password.encode(errors="surrogatepass")


@cache
def _get_placeholder_hash() -> str:
    return hash_password("")
