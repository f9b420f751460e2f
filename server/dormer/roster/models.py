from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.users.models import User


class Referral(TenantRecord):
    """A client whom one member introduced to another."""

    __tablename__ = "referrals"

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    client_name: Mapped[str]
    client_phone: Mapped[str | None]
    client_email: Mapped[str | None]
    note: Mapped[str | None]

    sender: Mapped[User] = relationship(foreign_keys=sender_id, lazy="raise")
    recipient: Mapped[User] = relationship(foreign_keys=recipient_id, lazy="raise")
