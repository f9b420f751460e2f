"""Finds a number on the internal list or in the national data."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from dormer.core.database import db
from dormer.dnc.bitmaps import LOCAL_NUMBER_COUNT, SEGMENT_BIT_COUNT, is_bit_set
from dormer.dnc.models import DncAreaCode, DncBitmapSegment, DncEntry, DncResult

NANP_PREFIX = "+1"
# 16 CFR 310.4(b)(3)(iv)
MAX_LIST_AGE_DAYS = 31

# One statement reads from one snapshot, so a concurrent import cannot mix old and new data.
_LISTING_STATEMENT = select(
    exists().where(
        DncEntry.brokerage_id == bindparam("brokerage_id"), DncEntry.phone_e164 == bindparam("phone_e164")
    ),
    select(DncAreaCode.list_date)
    .filter_by(brokerage_id=bindparam("brokerage_id"), area_code=bindparam("area_code"))
    .scalar_subquery(),
    select(DncBitmapSegment.compressed_bits)
    .filter_by(
        brokerage_id=bindparam("brokerage_id"),
        area_code=bindparam("area_code"),
        segment_index=bindparam("segment_index"),
    )
    .scalar_subquery(),
)


@dataclass(frozen=True)
class DncListing:
    result: DncResult
    # The date of the area code's national data, if any is loaded.
    list_date: date | None

    @property
    def is_listed(self) -> bool:
        return self.result in (DncResult.INTERNAL, DncResult.NATIONAL)


def find_dnc_listing(brokerage_id: UUID, phone_e164: str) -> DncListing:
    """Look up `phone_e164` without recording an inquiry. The internal list takes precedence."""
    # No national data exists for area code 0, which stands for any number outside the NANP.
    national_number = int(phone_e164.removeprefix(NANP_PREFIX)) if phone_e164.startswith(NANP_PREFIX) else 0
    area_code, local_number = divmod(national_number, LOCAL_NUMBER_COUNT)
    segment_index, bit_index = divmod(local_number, SEGMENT_BIT_COUNT)
    parameters = {
        "brokerage_id": brokerage_id,
        "phone_e164": phone_e164,
        "area_code": area_code,
        "segment_index": segment_index,
    }
    is_internal, list_date, compressed_bits = db.session.execute(_LISTING_STATEMENT, parameters).one()

    if is_internal:
        return DncListing(DncResult.INTERNAL, list_date)
    if list_date is None:
        return DncListing(DncResult.NOT_COVERED, None)
    if compressed_bits is not None and is_bit_set(compressed_bits, bit_index):
        return DncListing(DncResult.NATIONAL, list_date)
    return DncListing(DncResult.CLEAR, list_date)


def is_list_stale(list_date: date, today: date) -> bool:
    return (today - list_date).days > MAX_LIST_AGE_DAYS
