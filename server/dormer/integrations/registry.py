"""The outside services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from dormer.core.outbound_http import OutboundHttpClient
from dormer.integrations.accounting.client import AccountingClientFactory
from dormer.integrations.mail import MailSender
from dormer.integrations.mls.client import MlsClientFactory
from dormer.integrations.sms import SmsSender
from dormer.integrations.storage import Storage


@dataclass(frozen=True, kw_only=True)
class Integrations:
    storage: Storage
    mail_sender: MailSender
    sms_sender: SmsSender | None
    http_client: OutboundHttpClient
    create_mls_client: MlsClientFactory
    create_accounting_client: AccountingClientFactory


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])
