"""The SQLAlchemy session, the columns that tables share, and work deferred until commit."""

import enum
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask import g
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from dormer.core.clock import get_now


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        # Stored as text, so that adding a member needs no migration.
        enum.StrEnum: Enum(enum.Enum, native_enum=False, length=60, values_callable=_list_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)


class TenantRecord(Record):
    __abstract__ = True

    brokerage_id: Mapped[UUID] = mapped_column(ForeignKey("brokerages.id"), sort_order=-1)


ModelT = TypeVar("ModelT", bound=Base)


def insert_record(record: ModelT) -> ModelT:
    """Add and flush `record`, which fills in its ID and timestamps."""
    db.session.add(record)
    db.session.flush()
    return record


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the current request or task commits. A rollback discards it."""
    g.setdefault("after_commit_callbacks", []).append(callback)


def commit_session() -> None:
    db.session.commit()
    for callback in g.pop("after_commit_callbacks", []):
        callback()


def rollback_session() -> None:
    db.session.rollback()
    g.pop("after_commit_callbacks", None)
