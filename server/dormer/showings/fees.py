"""A completed showing's fee is owed by its requester to its assignee. Dormer moves no money."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, or_, select

from dormer.brokerages.models import Office
from dormer.core.clock import get_today
from dormer.core.csv_export import CsvValue
from dormer.core.database import db
from dormer.showings.access import MEMBER_LOADERS
from dormer.showings.models import ShowingRequest, ShowingStatus
from dormer.showings.overviews import get_showing_role
from dormer.showings.schemas import ShowingFee, ShowingFeeStatement, ShowingRole
from dormer.users.models import User

EXPORT_HEADER = (
    "Date",
    "Office",
    "Address",
    "Owed by",
    "Owed by email",
    "Earned by",
    "Earned by email",
    "Fee",
)


def resolve_month_start(user: User, month: str | None) -> date:
    """`month` is `YYYY-MM`, or None for the current month in the user's office."""
    return date.fromisoformat(f"{month}-01") if month else get_today(user.office.timezone).replace(day=1)


def get_fee_statement(user: User, month_start: date) -> ShowingFeeStatement:
    is_participant = or_(ShowingRequest.requester_id == user.id, ShowingRequest.assignee_id == user.id)
    fees = [
        ShowingFee(
            showing_request_id=showing.id,
            role=get_showing_role(showing, user),
            address=showing.address,
            window_start=showing.window_start,
            timezone=showing.timezone,
            colleague_name=showing.requester.name if assignee.id == user.id else assignee.name,
            fee_cents=showing.fee_cents,
        )
        for showing, assignee in reversed(_list_completed_showings(month_start, is_participant))
    ]
    return ShowingFeeStatement(
        earned_cents=sum(fee.fee_cents for fee in fees if fee.role == ShowingRole.ASSIGNEE),
        owed_cents=sum(fee.fee_cents for fee in fees if fee.role == ShowingRole.REQUESTER),
        fees=fees,
    )


def list_export_rows(staff: User, month_start: date) -> list[Sequence[CsvValue]]:
    offices = db.session.scalars(select(Office).filter_by(brokerage_id=staff.brokerage_id))
    office_names = {office.id: office.name for office in offices}
    is_in_brokerage = ShowingRequest.brokerage_id == staff.brokerage_id
    return [
        (
            showing.window_start_on,
            office_names[showing.office_id],
            showing.address,
            showing.requester.name,
            showing.requester.email,
            assignee.name,
            assignee.email,
            Decimal(showing.fee_cents).scaleb(-2),
        )
        for showing, assignee in _list_completed_showings(month_start, is_in_brokerage)
    ]


def _list_completed_showings(
    month_start: date, condition: ColumnElement[bool]
) -> list[tuple[ShowingRequest, User]]:
    """Return each showing with its assignee, oldest first."""
    next_month_start = (month_start + timedelta(days=31)).replace(day=1)
    statement = (
        select(ShowingRequest)
        .options(*MEMBER_LOADERS)
        .where(
            condition,
            ShowingRequest.status == ShowingStatus.COMPLETED,
            ShowingRequest.window_start_on >= month_start,
            ShowingRequest.window_start_on < next_month_start,
        )
        .order_by(ShowingRequest.window_start, ShowingRequest.id)
    )
    return [(showing, showing.assignee) for showing in db.session.scalars(statement) if showing.assignee]
