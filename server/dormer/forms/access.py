from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.forms.models import LibraryForm
from dormer.users.models import User


def get_visible_form(user: User, form_id: UUID) -> LibraryForm:
    statement = select(LibraryForm).filter_by(id=form_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"form_id={form_id}")
