from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from marshmallow import fields

from dormer.core.fields import Cents
from dormer.core.pagination import PageQuery
from dormer.deadlines.models import DeadlineType
from dormer.deadlines.timeline_schemas import TimelineInput
from dormer.transactions.models import TransactionStatus
from dormer.transactions.schemas import POSITIVE_PRICE, TransactionSchema


@dataclass(frozen=True, kw_only=True)
class TransactionFilter:
    search: str = ""
    owner_id: UUID | None = None
    office_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class TransactionQuery(TransactionFilter, PageQuery):
    status: TransactionStatus | None = None


@dataclass(frozen=True, kw_only=True)
class ArchivedTransactionQuery(PageQuery):
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class TransactionCounts:
    listing: int = 0
    under_contract: int = 0
    closed: int = 0
    cancelled: int = 0


@dataclass(frozen=True, kw_only=True)
class StatusChangeInput:
    status: TransactionStatus
    closed_on: date | None = None
    # The user confirmed closing with required time-of-sale items open.
    allows_open_items: bool = False


@dataclass(frozen=True, kw_only=True)
class UnderContractInput(TimelineInput):
    price_cents: Cents | None = field(default=None, metadata={"validate": POSITIVE_PRICE})


class TransactionOverviewSchema(TransactionSchema):
    owner_name = fields.String()
    deadline_count = fields.Integer()
    done_deadline_count = fields.Integer()
    next_deadline_title = fields.String(allow_none=True)
    next_deadline_type = fields.Enum(DeadlineType, allow_none=True)
    next_deadline_due_at = fields.DateTime(allow_none=True)
    archived_at = fields.DateTime(allow_none=True)
