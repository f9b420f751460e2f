"""CSV exports of inquiries and the internal list. The registry's terms forbid exporting its data."""

from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from dormer.core.csv_export import CsvValue
from dormer.core.database import db
from dormer.core.errors import ApiError
from dormer.core.phone_numbers import format_phone_number
from dormer.dnc.inquiries import select_brokerage_inquiries
from dormer.dnc.models import DncEntry, DncInquiry, DncResult
from dormer.dnc.schemas import DncInquiryFilter
from dormer.users.models import User

MAX_INQUIRY_ROW_COUNT = 50_000
FETCH_ROW_COUNT = 500
INQUIRY_HEADER = ("Checked at", "Checked by", "Phone", "Result", "National list date", "List out of date")
ENTRY_HEADER = ("Phone", "Reason", "Added by", "Added at")
RESULT_LABELS = {
    DncResult.INTERNAL: "Internal list",
    DncResult.NATIONAL: "National list",
    DncResult.CLEAR: "Clear",
    DncResult.NOT_COVERED: "Area code not covered",
}


def list_inquiry_rows(user: User, inquiry_filter: DncInquiryFilter) -> Iterator[list[CsvValue]]:
    statement = select_brokerage_inquiries(user, inquiry_filter)
    row_count = db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()
    if row_count > MAX_INQUIRY_ROW_COUNT:
        raise ApiError(422, "export_too_large", f"row_count={row_count} exceeds {MAX_INQUIRY_ROW_COUNT}")
    statement = statement.order_by(DncInquiry.created_at.desc())
    for inquiry in db.session.scalars(statement.execution_options(yield_per=FETCH_ROW_COUNT)):
        yield [
            _format_timestamp(inquiry.created_at, user),
            inquiry.user_name,
            format_phone_number(inquiry.phone_e164),
            RESULT_LABELS[inquiry.result],
            inquiry.list_date,
            "Yes" if inquiry.is_stale else "No",
        ]


def list_entry_rows(user: User) -> Iterator[list[CsvValue]]:
    statement = select(DncEntry).filter_by(brokerage_id=user.brokerage_id).order_by(DncEntry.phone_e164)
    for entry in db.session.scalars(statement.execution_options(yield_per=FETCH_ROW_COUNT)):
        yield [
            format_phone_number(entry.phone_e164),
            entry.reason,
            entry.added_by_name,
            _format_timestamp(entry.created_at, user),
        ]


def _format_timestamp(instant: datetime, user: User) -> str:
    return f"{instant.astimezone(ZoneInfo(user.office.timezone)):%Y-%m-%d %H:%M:%S %Z}"
