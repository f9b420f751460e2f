from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from marshmallow import validate

from dormer.core.fields import Cents, LongText, Name, Phone
from dormer.core.pagination import PageQuery
from dormer.showings.models import ClientInterest, ShowingInvitationStatus, ShowingStatus

MONTH_FORMAT = validate.Regexp(r"20[0-9]{2}-(0[1-9]|1[0-2])$", error="Choose a month.")
FEEDBACK_LENGTH = validate.Length(min=1, error="Say how the showing went.")


class ShowingRole(StrEnum):
    REQUESTER = "requester"
    ASSIGNEE = "assignee"
    INVITEE = "invitee"


@dataclass(frozen=True, kw_only=True)
class ShowingRequestInput:
    """Takes `transaction_id` or `address`."""

    transaction_id: UUID | None = None
    address: Name | None = None
    window_start: datetime
    window_end: datetime
    notes: str | None = None
    client_name: Name
    client_phone: Phone | None = None
    access_notes: str | None = None
    # The price that the requester saw. The request is refused if the office's price differs.
    expected_fee_cents: Cents


@dataclass(frozen=True, kw_only=True)
class ShowingCompletionInput:
    feedback: LongText = field(metadata={"validate": FEEDBACK_LENGTH})
    client_interest: ClientInterest | None = None


@dataclass(frozen=True, kw_only=True)
class ShowingPauseInput:
    is_paused: bool


@dataclass(frozen=True, kw_only=True)
class ShowingHistoryQuery(PageQuery):
    role: ShowingRole = ShowingRole.REQUESTER


@dataclass(frozen=True, kw_only=True)
class ShowingMonthQuery:
    # `YYYY-MM`. The default is the office's current month.
    month: str | None = field(default=None, metadata={"validate": MONTH_FORMAT})


@dataclass(frozen=True, kw_only=True)
class ShowingPerson:
    name: str
    phone: str | None


@dataclass(frozen=True, kw_only=True)
class ShowingRecipient:
    id: UUID
    name: str
    status: ShowingInvitationStatus


@dataclass(frozen=True, kw_only=True)
class Showing:
    """A request as one member sees it. What that member may not see is null or empty."""

    id: UUID
    role: ShowingRole
    status: ShowingStatus
    address: str
    city: str | None
    photo_listing_id: UUID | None
    timezone: str
    window_start: datetime
    window_end: datetime
    notes: str | None
    fee_cents: int
    requester: ShowingPerson
    # The member's own invitation.
    invitation_status: ShowingInvitationStatus | None
    reply_by: datetime | None
    # For the requester and the assignee.
    assignee: ShowingPerson | None
    client: ShowingPerson | None
    access_notes: str | None
    feedback: str | None
    client_interest: ClientInterest | None
    # For the requester.
    transaction_id: UUID | None
    routed_to: list[ShowingRecipient]
    next_batch_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class ShowingOverview:
    is_paused: bool
    active_showings: list[Showing]


@dataclass(frozen=True, kw_only=True)
class ShowingFee:
    showing_request_id: UUID
    role: ShowingRole
    address: str
    window_start: datetime
    timezone: str
    colleague_name: str
    fee_cents: int


@dataclass(frozen=True, kw_only=True)
class ShowingFeeStatement:
    earned_cents: int
    owed_cents: int
    fees: list[ShowingFee]
