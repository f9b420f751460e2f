"""Marshmallow base schemas. Python names are snake_case and JSON names are camelCase.

A request body or query is declared as a dataclass, from which marshmallow-dataclass derives its schema.
A response is a `ResponseSchema` where it serializes a model, and a dataclass otherwise.
"""

from collections.abc import Iterator
from dataclasses import is_dataclass
from datetime import date, datetime
from typing import get_args, get_type_hints

import humps
from marshmallow import Schema, fields
from marshmallow_dataclass import class_schema

from dormer.core.fields import DateField, InstantField, TextField


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        field_obj.data_key = humps.camelize(field_name)
        # marshmallow-dataclass serializes an enum by member name; the API uses member values.
        item_field = field_obj.inner if isinstance(field_obj, fields.List) else field_obj
        if isinstance(item_field, fields.Enum):
            item_field.by_value = True
            item_field.choices_text = ", ".join(member.value for member in item_field.enum)


class RequestSchema(CamelCaseSchema):
    TYPE_MAPPING = {str: TextField, date: DateField, datetime: InstantField}  # noqa: RUF012


class ResponseSchema(CamelCaseSchema):
    """Every declared field is present in the response; `allow_none=True` marks a nullable one."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


def get_request_schema(declaration: type) -> type[Schema]:
    return declaration if issubclass(declaration, Schema) else _derive_schema(declaration, RequestSchema)


def get_response_schema(declaration: type) -> type[Schema]:
    return declaration if issubclass(declaration, Schema) else _derive_schema(declaration, ResponseSchema)


def _derive_schema(declaration: type, base_schema: type[Schema]) -> type[Schema]:
    """Derive the nested dataclasses first, so that marshmallow-dataclass finds them in its cache.

    Otherwise it looks up the second use of one by class name, and can get the other direction's schema.
    """
    for field_type in get_type_hints(declaration).values():
        for nested_declaration in _find_dataclasses(field_type):
            _derive_schema(nested_declaration, base_schema)
    return class_schema(declaration, base_schema)


def _find_dataclasses(field_type: object) -> Iterator[type]:
    if isinstance(field_type, type) and is_dataclass(field_type):
        yield field_type
    for argument in get_args(field_type):
        yield from _find_dataclasses(argument)
