from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, or_
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.brokerages.models import Brokerage, Office
from dormer.core.database import TenantRecord


class Role(StrEnum):
    AGENT = "agent"
    STAFF = "staff"
    ADMIN = "admin"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


@dataclass(frozen=True)
class EmergencyContact:
    name: str
    phone: str


class User(TenantRecord):
    __tablename__ = "users"
    __table_args__ = (Index(None, "brokerage_id", "name", "id"),)

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    # Always lower case.
    email: Mapped[str] = mapped_column(unique=True)
    phone: Mapped[str | None]
    specialties: Mapped[list[str]] = mapped_column(default=list)
    license_number: Mapped[str | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    mls_member_id: Mapped[str | None]
    photo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    last_signed_in_at: Mapped[datetime | None]
    # When the brokerage's identity provider last vouched for the member.
    sso_signed_in_at: Mapped[datetime | None]

    # Loaded with every user: nearly every use needs the office's time zone or the brokerage's features.
    brokerage: Mapped[Brokerage] = relationship(lazy="joined", innerjoin=True)
    office: Mapped[Office] = relationship(lazy="joined", innerjoin=True)

    @property
    def shared_emergency_contact(self) -> EmergencyContact | None:
        """What other members may see: nothing while the brokerage's feature is off."""
        name, phone = self.emergency_contact_name, self.emergency_contact_phone
        return (
            EmergencyContact(name, phone)
            if name and phone and self.brokerage.emergency_contacts_enabled
            else None
        )

    @hybrid_property
    def status(self) -> MemberStatus:
        if not self.active:
            return MemberStatus.DEACTIVATED
        has_joined = self.password_hash is not None or self.last_signed_in_at is not None
        return MemberStatus.ACTIVE if has_joined else MemberStatus.INVITED

    @status.inplace.expression
    @classmethod
    def _select_status(cls) -> ColumnElement[MemberStatus]:
        has_joined = or_(cls.password_hash.is_not(None), cls.last_signed_in_at.is_not(None))
        return case(
            (~cls.active, MemberStatus.DEACTIVATED),
            (has_joined, MemberStatus.ACTIVE),
            else_=MemberStatus.INVITED,
        )
