from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from marshmallow import ValidationError

from dormer.core.fields import Cents, Name, Phone, StateCode, TextField
from dormer.core.pagination import PageQuery
from dormer.integrations.mls.client import MlsFailure

_list_timezones = cache(available_timezones)


class TimezoneField(TextField):
    def normalize_text(self, text: str) -> str:
        if text not in _list_timezones():
            raise ValidationError("Choose a time zone, like America/Chicago.")
        return text


@dataclass(frozen=True, kw_only=True)
class OfficeInput:
    name: Name
    timezone: Annotated[str, TimezoneField]
    state_code: StateCode
    postal_address: Name | None = None
    phone: Phone | None = None
    showing_fee_cents: Cents = 0


@dataclass(frozen=True)
class BrokerageDetails:
    name: str
    license_number: str | None
    supervising_broker_name: str | None
    supervising_broker_license_number: str | None
    email_domains: list[str]


@dataclass(frozen=True)
class BrokerageDetailsInput:
    name: Name
    license_number: Name
    supervising_broker_name: Name
    supervising_broker_license_number: Name


@dataclass(frozen=True)
class FeatureTogglesInput:
    """An omitted toggle stays as it is."""

    commissions: bool | None = None
    vendors: bool | None = None
    emergency_contacts: bool | None = None
    resources: bool | None = None


@dataclass(frozen=True)
class SetupProgress:
    has_office_addresses: bool
    has_licenses: bool
    has_mls_connection: bool
    has_offer_form: bool
    has_members: bool


class IntegrationKind(StrEnum):
    MLS = "mls"
    ACCOUNTING = "accounting"
    SSO = "sso"
    EMAIL = "email"
    SMS = "sms"


@dataclass(frozen=True, kw_only=True)
class IntegrationReport:
    kind: IntegrationKind
    name: str
    is_configured: bool = True
    last_success_at: datetime | None = None
    last_error_at: datetime | None = None
    # The last error, in the user's words or, for an MLS, as a code.
    last_error: str | None = None
    mls_failure: MlsFailure | None = None


@dataclass(frozen=True)
class IntegrationReportList:
    items: list[IntegrationReport]


class AuditCategory(StrEnum):
    SIGN_INS = "sign_ins"
    FAILURES = "failures"
    CHANGES = "changes"


@dataclass(frozen=True, kw_only=True)
class AuditEntryQuery(PageQuery):
    category: AuditCategory | None = None
    # Matches the actor's name and the summary.
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class AuditEntry:
    id: UUID
    created_at: datetime
    # None for an operator command, and for a single sign-on that identified no member.
    actor_name: str | None
    category: AuditCategory
    summary: str
    ip_address: str | None
