"""The API's error format: `{code, message, fields?}`.

`code` is stable and the app maps it to its own text. `message` is for developers. `fields` maps a
request field's dotted camelCase path to text that the app shows under that input.
"""

from collections.abc import Iterator, Mapping
from typing import TypeVar

import psycopg.errors
from flask import Flask, Response, jsonify
from sqlalchemy.exc import IntegrityError
from werkzeug.exceptions import HTTPException

T = TypeVar("T")


class ApiError(Exception):
    def __init__(self, status: int, code: str, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.fields = dict(fields or {})


class NotFoundError(ApiError):
    """The record does not exist or the caller may not see it; the two look the same."""

    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class InvalidFieldsError(ApiError):
    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__(422, "validation_failed", f"invalid fields: {', '.join(fields)}", fields)


def require_found(record: T | None, description: str) -> T:
    if record is None:
        raise NotFoundError(f"{description} not found")
    return record


def flatten_field_errors(messages: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield `(dotted path, first message)` for each leaf of Marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_field_errors(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        yield from flatten_field_errors(messages[0], path)
    else:
        yield ".".join(path), str(messages)


def _render_api_error(error: ApiError) -> tuple[Response, int]:
    body: dict[str, object] = {"code": error.code, "message": str(error)}
    if error.fields:
        body["fields"] = error.fields
    return jsonify(body), error.status


def _render_http_error(error: HTTPException) -> tuple[Response, int]:
    status = error.code or 500
    if status == 422:
        # webargs groups messages by location: json, query, form or files.
        messages_by_location = getattr(error, "data", {}).get("messages", {})
        fields = dict(flatten_field_errors(list(messages_by_location.values())))
        return _render_api_error(InvalidFieldsError(fields))
    code = error.name.lower().replace(" ", "_")
    return _render_api_error(ApiError(status, code, error.description or error.name))


def _render_integrity_error(error: IntegrityError) -> tuple[Response, int]:
    if not isinstance(error.orig, psycopg.errors.UniqueViolation):
        raise error
    message = f"a record already exists under constraint {error.orig.diag.constraint_name}"
    return _render_api_error(ConflictError("already_exists", message))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(IntegrityError, _render_integrity_error)
