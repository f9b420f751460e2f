"""Optimistic concurrency for edits that a phone may have queued offline. The server's version wins."""

from datetime import datetime

from dormer.core.database import Record, db
from dormer.core.errors import ConflictError


def lock_record(record: Record) -> None:
    """Lock the row of `record` until commit, and reload it in case another request changed it."""
    db.session.flush()
    # FOR NO KEY UPDATE, which does not block inserts of child rows.
    db.session.refresh(record, with_for_update={"key_share": True})


def require_unchanged(record: Record, base_updated_at: datetime) -> None:
    """Lock `record`, and raise 409 `edit_conflict` if it changed after the edit's `base_updated_at`."""
    lock_record(record)
    if record.updated_at != base_updated_at:
        raise ConflictError(
            "edit_conflict",
            f"updated_at={record.updated_at.isoformat()} differs from "
            f"base_updated_at={base_updated_at.isoformat()}",
        )
