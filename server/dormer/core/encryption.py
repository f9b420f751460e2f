"""Encryption at rest for credentials, and keyed hashes for one-time codes."""

import base64
import hashlib
import hmac

from cryptography.fernet import Fernet

from dormer.core.settings import get_settings


def _create_cipher() -> Fernet:
    key = hashlib.sha256(get_settings().encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_secret(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()


def hash_token(token: str) -> str:
    """Return a keyed hash, so that a database leak alone reveals no usable code or link."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, token.encode(), hashlib.sha256).hexdigest()
