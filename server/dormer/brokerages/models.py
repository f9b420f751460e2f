from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base, Record, TenantRecord


@dataclass(frozen=True)
class Features:
    commissions: bool
    vendors: bool
    emergency_contacts: bool
    resources: bool


class Brokerage(Record):
    __tablename__ = "brokerages"

    name: Mapped[str]
    subscription_active: Mapped[bool] = mapped_column(default=True)
    # Members sign in at the brokerage's identity provider, and passwords are refused.
    sso_enforced: Mapped[bool] = mapped_column(default=False)
    license_number: Mapped[str | None]
    supervising_broker_name: Mapped[str | None]
    supervising_broker_license_number: Mapped[str | None]
    commissions_enabled: Mapped[bool] = mapped_column(default=True)
    vendors_enabled: Mapped[bool] = mapped_column(default=True)
    emergency_contacts_enabled: Mapped[bool] = mapped_column(default=False)
    resources_enabled: Mapped[bool] = mapped_column(default=True)

    @property
    def features(self) -> Features:
        return Features(
            commissions=self.commissions_enabled,
            vendors=self.vendors_enabled,
            emergency_contacts=self.emergency_contacts_enabled,
            resources=self.resources_enabled,
        )


class EmailDomain(Base):
    """A table rather than an array, so that the primary key keeps a domain to one brokerage."""

    __tablename__ = "email_domains"

    domain: Mapped[str] = mapped_column(primary_key=True)
    brokerage_id: Mapped[UUID] = mapped_column(ForeignKey("brokerages.id"), index=True)


class Office(TenantRecord):
    __tablename__ = "offices"
    __table_args__ = (Index(None, "brokerage_id", "name"),)

    name: Mapped[str]
    timezone: Mapped[str]
    state_code: Mapped[str]
    postal_address: Mapped[str | None]
    phone: Mapped[str | None]
    showing_fee_cents: Mapped[int] = mapped_column(BigInteger, default=0)
