"""Builds the production integrations from settings."""

from functools import partial

from flask import Flask

from dormer.app import create_app
from dormer.core.outbound_http import OutboundHttpClient
from dormer.core.settings import Settings
from dormer.integrations.accounting.feed_client import FeedClient
from dormer.integrations.mail import SmtpMailSender
from dormer.integrations.mls.reso_client import create_reso_client_factory
from dormer.integrations.registry import Integrations
from dormer.integrations.sms import HttpSmsSender, SmsSender
from dormer.integrations.storage import DiskStorage, S3Storage, Storage


def create_storage(settings: Settings) -> Storage:
    if settings.s3_bucket and not settings.storage_directory:
        return S3Storage(settings.s3_bucket, settings.s3_endpoint_url)
    if settings.storage_directory and not settings.s3_bucket:
        return DiskStorage(settings.storage_directory)
    raise ValueError("set exactly one of STORAGE_DIRECTORY and S3_BUCKET")


def create_sms_sender(settings: Settings, http_client: OutboundHttpClient) -> SmsSender | None:
    if settings.sms_gateway_url and settings.sms_gateway_token:
        token = settings.sms_gateway_token.get_secret_value()
        return HttpSmsSender(http_client, settings.sms_gateway_url, token)
    if settings.sms_gateway_url or settings.sms_gateway_token:
        raise ValueError("set both or neither of SMS_GATEWAY_URL and SMS_GATEWAY_TOKEN")
    return None


def create_integrations(settings: Settings) -> Integrations:
    http_client = OutboundHttpClient(settings.outbound_allowed_hosts)
    return Integrations(
        storage=create_storage(settings),
        mail_sender=SmtpMailSender(settings),
        sms_sender=create_sms_sender(settings, http_client),
        http_client=http_client,
        create_mls_client=create_reso_client_factory(http_client),
        create_accounting_client=partial(FeedClient, http_client),
    )


def create_production_app() -> Flask:
    settings = Settings()
    return create_app(settings, create_integrations(settings))
