from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.brokerages.models import Brokerage, Office
from dormer.core.database import TenantRecord


class Role(StrEnum):
    AGENT = "agent"
    STAFF = "staff"
    ADMIN = "admin"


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
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]

    # Loaded with every user: nearly every use needs the office's time zone or the brokerage's features.
    brokerage: Mapped[Brokerage] = relationship(lazy="joined", innerjoin=True)
    office: Mapped[Office] = relationship(lazy="joined", innerjoin=True)
