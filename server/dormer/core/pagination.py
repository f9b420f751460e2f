"""Keyset pagination: a page costs the same wherever it is in the list."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from sqlalchemy import Select, SQLColumnExpression, tuple_

from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.core.schemas import ResponseSchema
from dormer.core.settings import get_settings

PAGE_SIZE = 25
T = TypeVar("T")


@dataclass(frozen=True, kw_only=True)
class PageQuery:
    cursor: str | None = None


@dataclass(frozen=True)
class Page(Generic[T]):
    items: Sequence[T]
    next_cursor: str | None


def paginate(
    statement: Select[T],
    sort_columns: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    *,
    descending: bool = False,
) -> Page[T]:
    """Return the page of `statement` after `cursor`. `sort_columns` are non-null and unique together."""
    sort_key = tuple_(*sort_columns)
    # The signature ties a cursor to its sort order, so its values need no further validation.
    serializer = URLSafeSerializer(
        get_settings().secret_key.get_secret_value(),
        salt=f"cursor:{sort_key}",
        serializer_kwargs={"default": str},
    )
    if cursor:
        try:
            cursor_values = serializer.loads(cursor)
        except BadData as error:
            raise InvalidFieldsError({"cursor": "Reload the list."}) from error
        last_key = tuple(
            _parse_cursor_value(value, column.type.python_type)
            for value, column in zip(cursor_values, sort_key.clauses, strict=True)
        )
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_key.clauses]
    rows = db.session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(PAGE_SIZE + 1)
    ).all()
    next_cursor = serializer.dumps(list(rows[PAGE_SIZE - 1][1:])) if len(rows) > PAGE_SIZE else None
    return Page([row[0] for row in rows[:PAGE_SIZE]], next_cursor)


def _parse_cursor_value(value: Any, python_type: type[Any]) -> object:
    return python_type.fromisoformat(value) if python_type in (date, datetime) else python_type(value)


@cache
def get_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return ResponseSchema.from_dict(
        {"items": fields.List(fields.Nested(item_schema)), "next_cursor": fields.String(allow_none=True)},
        name=f"{item_schema.__name__.removesuffix('Schema')}Page",
    )
