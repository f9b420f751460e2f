from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from marshmallow import fields

from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.integrations.accounting.client import CommissionStatus
from dormer.listings.admin_schemas import CredentialField, EndpointUrl


@dataclass(frozen=True, kw_only=True)
class CommissionScopeQuery:
    # Narrows an admin's view from the brokerage to their own commissions.
    only_own: bool = False


@dataclass(frozen=True, kw_only=True)
class CommissionQuery(CommissionScopeQuery, PageQuery):
    status: CommissionStatus | None = None
    # Any date in the month to list.
    month: date | None = None


@dataclass(frozen=True, kw_only=True)
class CommissionEntry:
    id: UUID
    external_id: str
    agent_id: UUID
    agent_name: str
    # None unless the caller may open the transaction.
    transaction_id: UUID | None
    address: str | None
    status: CommissionStatus
    gross_cents: int
    agent_net_cents: int
    expected_on: date | None
    closed_on: date | None
    effective_on: date | None


@dataclass(frozen=True)
class CommissionPage:
    items: list[CommissionEntry]
    next_cursor: str | None
    synced_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class CommissionTotals:
    """Sums of `agent_net_cents`."""

    pending_cents: int
    pending_count: int
    closed_cents: int
    closed_count: int


@dataclass(frozen=True)
class CommissionMonth:
    starts_on: date
    totals: CommissionTotals


@dataclass(frozen=True, kw_only=True)
class CommissionSummary:
    totals: CommissionTotals
    year_to_date_cents: int
    months: list[CommissionMonth]
    synced_at: datetime | None
    is_syncing: bool
    has_sync_failed: bool


@dataclass(frozen=True)
class CommissionLinkInput:
    transaction_id: UUID | None


@dataclass(frozen=True)
class AccountingConnectionInput:
    feed_url: EndpointUrl
    token: Annotated[str, CredentialField]


class RejectedRowSchema(ResponseSchema):
    row_number = fields.Integer()
    external_id = fields.String(allow_none=True)
    reason = fields.String()


class AccountingConnectionSchema(ResponseSchema):
    feed_url = fields.String(allow_none=True)
    is_syncing = fields.Boolean()
    synced_at = fields.DateTime(allow_none=True)
    failed_at = fields.DateTime(allow_none=True)
    failure_explanation = fields.String(allow_none=True)
    synced_row_count = fields.Integer()
    rejected_row_count = fields.Integer()
    rejected_rows = fields.List(fields.Nested(RejectedRowSchema))
