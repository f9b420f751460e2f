"""The production integrations, with a stand-in for each service that a developer does not have."""

from dataclasses import replace

from dev.accounting import add_development_accounting
from dev.mls.client import add_development_mls
from dev.sms import LoggingSmsSender
from dormer.core.settings import Settings
from dormer.integrations.registry import Integrations
from dormer.production import create_integrations


def create_development_integrations(settings: Settings) -> Integrations:
    integrations = create_integrations(settings)
    return replace(
        integrations,
        create_mls_client=add_development_mls(integrations.create_mls_client),
        create_accounting_client=add_development_accounting(integrations.create_accounting_client),
        sms_sender=LoggingSmsSender(),
    )
