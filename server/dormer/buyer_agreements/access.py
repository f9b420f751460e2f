from uuid import UUID

from sqlalchemy import Select, select

from dormer.buyer_agreements.models import BuyerAgreement
from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.users.models import Role, User


def select_visible_buyer_agreements(user: User) -> Select[BuyerAgreement]:
    """Admins see the whole brokerage and everyone else their own."""
    statement = select(BuyerAgreement).filter_by(brokerage_id=user.brokerage_id, archived_at=None)
    return statement if user.role == Role.ADMIN else statement.filter_by(owner_id=user.id)


def get_visible_buyer_agreement(
    user: User, buyer_agreement_id: UUID, *, for_update: bool = False
) -> BuyerAgreement:
    statement = select_visible_buyer_agreements(user).filter_by(id=buyer_agreement_id)
    if for_update:
        # A separate statement, so that the joined files are read after any wait for the lock.
        db.session.execute(statement.with_only_columns(BuyerAgreement.id).with_for_update())
    return require_found(db.session.scalar(statement), f"buyer_agreement_id={buyer_agreement_id}")
