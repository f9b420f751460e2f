from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.dnc.models import DncEntry, DncImport
from dormer.users.models import User


def get_visible_entry(user: User, entry_id: UUID) -> DncEntry:
    statement = select(DncEntry).filter_by(id=entry_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"dnc_entry_id={entry_id}")


def get_visible_import(user: User, import_id: UUID, *, lock: bool = False) -> DncImport:
    statement = select(DncImport).filter_by(id=import_id, brokerage_id=user.brokerage_id)
    dnc_import = db.session.scalar(statement.with_for_update() if lock else statement)
    return require_found(dnc_import, f"dnc_import_id={import_id}")
