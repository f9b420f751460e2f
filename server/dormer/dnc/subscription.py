"""The brokerage's registry account and the state of its national data."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import delete, select

from dormer.core.audit import record_audit_event
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.dnc.lookup import is_list_stale
from dormer.dnc.models import DncImport, DncSubscription
from dormer.dnc.national_list import list_area_codes
from dormer.users.models import User


@dataclass(frozen=True, kw_only=True)
class AreaCodeStatus:
    area_code: int
    phone_number_count: int
    list_date: date
    age_days: int
    is_stale: bool


@dataclass(frozen=True, kw_only=True)
class NationalListStatus:
    account_number: str | None
    area_codes: list[AreaCodeStatus]
    latest_import: DncImport | None


def get_national_list_status(user: User) -> NationalListStatus:
    today = get_today(user.office.timezone)
    # Read before the area codes, so that a completed import is never shown beside the data it replaced.
    latest_import = db.session.scalar(
        select(DncImport)
        .filter_by(brokerage_id=user.brokerage_id)
        .order_by(DncImport.created_at.desc())
        .limit(1)
    )
    return NationalListStatus(
        account_number=db.session.scalar(
            select(DncSubscription.account_number).filter_by(brokerage_id=user.brokerage_id)
        ),
        area_codes=[
            AreaCodeStatus(
                area_code=row.area_code,
                phone_number_count=row.phone_number_count,
                list_date=row.list_date,
                age_days=max((today - row.list_date).days, 0),
                is_stale=is_list_stale(row.list_date, today),
            )
            for row in list_area_codes(user.brokerage_id)
        ],
        latest_import=latest_import,
    )


def set_account_number(user: User, account_number: str) -> None:
    db.session.execute(delete(DncSubscription).filter_by(brokerage_id=user.brokerage_id))
    if account_number:
        db.session.add(DncSubscription(brokerage_id=user.brokerage_id, account_number=account_number))
    summary = "Changed the Do Not Call subscription number"
    record_audit_event(user.brokerage_id, user.id, "dnc.subscription_changed", summary)
