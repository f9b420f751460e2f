"""The production integrations, with a stand-in for each service that a developer does not have."""

from dataclasses import replace

from dev.sms import LoggingSmsSender
from dormer.core.settings import Settings
from dormer.integrations.registry import Integrations
from dormer.production import create_integrations


def create_development_integrations(settings: Settings) -> Integrations:
    return replace(
        create_integrations(settings),
        sms_sender=LoggingSmsSender(),
    )
