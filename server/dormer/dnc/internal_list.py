"""The brokerage's own list of people who asked not to be called."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.dnc.models import DncEntry


def find_internal_entry(brokerage_id: UUID, phone_e164: str) -> DncEntry | None:
    return db.session.scalar(select(DncEntry).filter_by(brokerage_id=brokerage_id, phone_e164=phone_e164))


def add_internal_entry(brokerage_id: UUID, phone_e164: str, reason: str, added_by_id: UUID | None) -> bool:
    """Return False if the number is already listed, in which case its entry is unchanged."""
    return add_internal_entries(brokerage_id, {phone_e164: reason}, added_by_id) == 1


def add_internal_entries(
    brokerage_id: UUID, reasons_by_phone: Mapping[str, str | None], added_by_id: UUID | None
) -> int:
    """Add each number that is not listed yet, and return how many were added."""
    rows = [
        {"brokerage_id": brokerage_id, "phone_e164": phone_e164, "reason": reason, "added_by_id": added_by_id}
        for phone_e164, reason in reasons_by_phone.items()
    ]
    return len(
        db.session.scalars(insert(DncEntry).on_conflict_do_nothing().returning(DncEntry.id), rows).all()
    )
