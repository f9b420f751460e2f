"""Development defaults. An environment variable overrides each of them."""

import os
from pathlib import Path

from dormer.core.settings import Settings

API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_URL = f"http://localhost:{API_PORT + 3}"
DATA_DIRECTORY = Path(os.environ.get("DEV_DATA_DIRECTORY", Path(__file__).parents[2] / ".dev"))

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/dormer_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": f"dormer-dev-{API_PORT}",
    "SECRET_KEY": "development-secret-key-not-for-production",
    "ENCRYPTION_KEY": "development-encryption-key-not-for-production",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "REQUEST_RATE_LIMIT": "100000 per minute",
    "SIGN_IN_RATE_LIMIT": "1000 per minute",
    "OUTBOUND_ALLOWED_HOSTS": '["localhost", "127.0.0.1"]',
    "APP_LINK_PREFIXES": f'["{PREVIEW_URL}/", "dormer://", "exp://"]',
    "PASSKEY_RP_ID": "localhost",
    "PASSKEY_EXTRA_ORIGINS": f'["{PREVIEW_URL}"]',
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": str(API_PORT + 1),
    "SMTP_SECURITY": "none",
    "MAIL_FROM_ADDRESS": "no-reply@dormer.example",
    "STORAGE_DIRECTORY": str(DATA_DIRECTORY / "storage"),
}


def load_development_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()
