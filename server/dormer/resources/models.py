from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from dormer.core.database import TenantRecord


class ResourceIcon(StrEnum):
    LINK = "link"
    HOME = "home"
    MAP = "map"
    KEY = "key"
    CALCULATOR = "calculator"
    EDUCATION = "education"
    MARKETING = "marketing"
    LEGAL = "legal"


class Resource(TenantRecord):
    __tablename__ = "resources"
    __table_args__ = (Index(None, "brokerage_id", "sort_order"),)

    title: Mapped[str]
    url: Mapped[str]
    icon_key: Mapped[ResourceIcon]
    sort_order: Mapped[int]
