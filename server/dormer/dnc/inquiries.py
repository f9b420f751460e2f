"""Checks and the record that each one leaves."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select

from dormer.core.clock import get_today
from dormer.core.database import insert_record
from dormer.core.pagination import Page, paginate
from dormer.dnc.internal_list import find_internal_entry
from dormer.dnc.lookup import find_dnc_listing, is_list_stale
from dormer.dnc.models import DncEntry, DncInquiry, DncResult
from dormer.dnc.phone_input import match_phone_or_text
from dormer.dnc.schemas import DncInquiryFilter, DncInquirySearch
from dormer.users.models import User


@dataclass(frozen=True, kw_only=True)
class DncCheck:
    id: UUID
    phone_e164: str
    result: DncResult
    list_date: date | None
    is_stale: bool
    user_name: str
    created_at: datetime
    entry: DncEntry | None


def record_inquiry(user: User, phone_e164: str) -> DncInquiry:
    listing = find_dnc_listing(user.brokerage_id, phone_e164)
    # An internal result does not depend on the national data.
    list_date = None if listing.result == DncResult.INTERNAL else listing.list_date
    return insert_record(
        DncInquiry(
            brokerage_id=user.brokerage_id,
            user_id=user.id,
            user_name=user.name,
            phone_e164=phone_e164,
            result=listing.result,
            list_date=list_date,
            is_stale=list_date is not None and is_list_stale(list_date, get_today(user.office.timezone)),
        )
    )


def check_phone_number(user: User, phone_e164: str) -> DncCheck:
    inquiry = record_inquiry(user, phone_e164)
    is_internal = inquiry.result == DncResult.INTERNAL
    return DncCheck(
        id=inquiry.id,
        phone_e164=phone_e164,
        result=inquiry.result,
        list_date=inquiry.list_date,
        is_stale=inquiry.is_stale,
        user_name=inquiry.user_name,
        created_at=inquiry.created_at,
        entry=find_internal_entry(user.brokerage_id, phone_e164) if is_internal else None,
    )


def list_own_inquiries(user: User, cursor: str | None) -> Page[DncInquiry]:
    return _paginate_inquiries(select(DncInquiry).filter_by(user_id=user.id), cursor)


def search_inquiries(user: User, search: DncInquirySearch) -> Page[DncInquiry]:
    statement = select_brokerage_inquiries(user, search).where(
        match_phone_or_text(DncInquiry.phone_e164, DncInquiry.user_name, search.search)
    )
    return _paginate_inquiries(statement, search.cursor)


def select_brokerage_inquiries(user: User, inquiry_filter: DncInquiryFilter) -> Select[DncInquiry]:
    zone = ZoneInfo(user.office.timezone)
    statement = select(DncInquiry).filter_by(brokerage_id=user.brokerage_id)
    if inquiry_filter.result is not None:
        statement = statement.filter_by(result=inquiry_filter.result)
    if inquiry_filter.from_on is not None:
        start_at = datetime.combine(inquiry_filter.from_on, time.min, zone)
        statement = statement.where(DncInquiry.created_at >= start_at)
    if inquiry_filter.to_on is not None:
        end_at = datetime.combine(inquiry_filter.to_on + timedelta(days=1), time.min, zone)
        statement = statement.where(DncInquiry.created_at < end_at)
    return statement


def _paginate_inquiries(statement: Select[DncInquiry], cursor: str | None) -> Page[DncInquiry]:
    return paginate(statement, [DncInquiry.created_at, DncInquiry.id], cursor, descending=True)
