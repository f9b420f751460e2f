"""The brokerage's own list of people who asked not to be called."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError, require_found
from dormer.core.pagination import Page, paginate
from dormer.core.phone_numbers import format_phone_number
from dormer.dnc.models import DncEntry
from dormer.dnc.phone_input import match_phone_or_text
from dormer.dnc.schemas import DncEntryInput, DncEntrySearch
from dormer.users.models import User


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


def create_internal_entry(user: User, entry_input: DncEntryInput) -> DncEntry:
    if not add_internal_entry(user.brokerage_id, entry_input.phone, entry_input.reason, user.id):
        raise InvalidFieldsError({"phone": "This number is already on the internal list."})
    return require_found(find_internal_entry(user.brokerage_id, entry_input.phone), "dnc_entry")


def search_internal_entries(brokerage_id: UUID, search: DncEntrySearch) -> Page[DncEntry]:
    statement = (
        select(DncEntry)
        .filter_by(brokerage_id=brokerage_id)
        .where(match_phone_or_text(DncEntry.phone_e164, DncEntry.reason, search.search))
    )
    return paginate(statement, [DncEntry.created_at, DncEntry.id], search.cursor, descending=True)


def remove_internal_entry(user: User, entry: DncEntry) -> None:
    record_audit_event(
        user.brokerage_id,
        user.id,
        "dnc.entry_removed",
        f"Removed {format_phone_number(entry.phone_e164)} from the internal Do Not Call list",
        reason=entry.reason,
        added_by_name=entry.added_by_name,
        added_at=entry.created_at.isoformat(),
    )
    db.session.delete(entry)
