"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    # Namespaces queues, channels and counters, so that deployments can share one Redis.
    redis_key_prefix: str = "dormer"
    # Signs tokens and links.
    secret_key: SecretStr = Field(min_length=32)
    # Encrypts stored credentials. Changing it makes them unreadable.
    encryption_key: SecretStr = Field(min_length=32)
    # The API's address as phones and email recipients reach it.
    public_url: str
    trusted_proxy_count: int = Field(default=0, ge=0)
    request_rate_limit: str = "600 per minute"
    sign_in_rate_limit: str = "60 per minute"
    # Hosts that outbound requests may reach over HTTP or on a private network.
    outbound_allowed_hosts: list[str] = []

    # Where sign-ins may return to. Emailed links open the first.
    app_link_prefixes: list[str] = Field(default=["dormer://"], min_length=1)
    # The domain that passkeys belong to: the host of `public_url` unless set. Changing it voids them.
    passkey_rp_id: str | None = None
    passkey_extra_origins: list[str] = []
    # The builds that may use passkeys: `TEAMID.bundle.id` on iOS, and SHA-256 as `AB:CD:...` on Android.
    apple_app_ids: list[str] = []
    android_package_name: str | None = None
    android_certificate_fingerprints: list[
        Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]
    ] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from_address: str

    # Without a gateway, SMS is unavailable.
    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None

    storage_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
