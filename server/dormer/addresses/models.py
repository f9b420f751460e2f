from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import Base


class StreetAddress(Base):
    """One building from the operator's import. Public data, shared by every brokerage."""

    __tablename__ = "street_addresses"

    # The primary key is also the index for suggestions. See `spelling` for both values.
    house_number: Mapped[str] = mapped_column(primary_key=True)
    search_text: Mapped[str] = mapped_column(primary_key=True)
    address: Mapped[str]
    city: Mapped[str | None]
    state_code: Mapped[str]
    postal_code: Mapped[str | None]
