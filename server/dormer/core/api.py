"""Typed route decorators. One declaration validates, serializes and documents a route."""

from collections.abc import Callable
from typing import Any, Protocol, TypeVar

import flask_smorest
import humps
from apispec.ext.marshmallow import MarshmallowPlugin
from flask import Flask
from marshmallow import Schema, fields

from dormer.core.pagination import get_page_schema
from dormer.core.schemas import RequestSchema, get_request_schema, get_response_schema

DEFAULT_MAX_UPLOAD_BYTES = 100 * 1024 * 1024

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


class ViewDecorator(Protocol):
    def __call__(self, view: ViewT, /) -> ViewT: ...


class ApiBlueprint(flask_smorest.Blueprint):  # type: ignore[misc]  # flask-smorest is untyped
    """A view receives its body, files and query as positional arguments, in decorator order."""

    def get(self, rule: str) -> ViewDecorator:
        return self._route_method("GET", rule)

    def post(self, rule: str) -> ViewDecorator:
        return self._route_method("POST", rule)

    def put(self, rule: str) -> ViewDecorator:
        return self._route_method("PUT", rule)

    def patch(self, rule: str) -> ViewDecorator:
        return self._route_method("PATCH", rule)

    def delete(self, rule: str) -> ViewDecorator:
        return self._route_method("DELETE", rule)

    def _route_method(self, method: str, rule: str) -> ViewDecorator:
        def register_view(view: ViewT) -> ViewT:
            # The view's name becomes the name of the app's generated API function.
            documented_view = self.doc(operationId=humps.camelize(view.__name__))(view)
            self.route(rule, methods=[method])(documented_view)
            return view

        return register_view

    def body(self, declaration: type) -> ViewDecorator:
        decorator: ViewDecorator = self.arguments(get_request_schema(declaration))
        return decorator

    def query(self, declaration: type) -> ViewDecorator:
        decorator: ViewDecorator = self.arguments(get_request_schema(declaration), location="query")
        return decorator

    def files(self, schema: type[Schema]) -> ViewDecorator:
        """Declare the file parts of a multipart request."""
        decorator: ViewDecorator = self.arguments(schema, location="files")
        return decorator

    def returns(self, declaration: type, status: int = 200) -> ViewDecorator:
        decorator: ViewDecorator = self.response(status, get_response_schema(declaration))
        return decorator

    def returns_page(self, item_declaration: type) -> ViewDecorator:
        return self.returns(get_page_schema(get_response_schema(item_declaration)))

    def returns_nothing(self) -> ViewDecorator:
        decorator: ViewDecorator = self.response(204)
        return decorator

    def returns_file(self, content_type: str = "application/octet-stream") -> ViewDecorator:
        file_schema = {"type": "string", "format": "binary"}
        decorator: ViewDecorator = self.response(200, file_schema, content_type=content_type)
        return decorator


def allow_anonymous(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. Every other route requires an access token."""
    view.__dict__["allows_anonymous"] = True
    return view


def is_anonymous_allowed(view: Callable[..., Any]) -> bool:
    return getattr(view, "allows_anonymous", False)


def limit_upload_size(max_bytes: int) -> ViewDecorator:
    """Give a view its own limit on a multipart body. The limit applies before the body is read."""

    def mark_view(view: ViewT) -> ViewT:
        view.__dict__["max_upload_bytes"] = max_bytes
        return view

    return mark_view


def get_max_upload_bytes(view: Callable[..., Any] | None) -> int:
    return getattr(view, "max_upload_bytes", DEFAULT_MAX_UPLOAD_BYTES)


class ErrorSchema(Schema):
    """Documents the format that `dormer.core.errors` renders."""

    class Meta:
        include = {  # noqa: RUF012
            "code": fields.String(required=True),
            "message": fields.String(required=True),
            "fields": fields.Dict(keys=fields.String(), values=fields.String()),
        }


def _resolve_schema_name(schema: type[Schema] | Schema) -> str:
    schema_class = schema if isinstance(schema, type) else type(schema)
    name = schema_class.__name__.removesuffix("Schema")
    # A dataclass can serve both directions, and its request schema has fewer required fields.
    return f"{name}Input" if issubclass(schema_class, RequestSchema) and not name.endswith("Input") else name


def create_api(app: Flask) -> flask_smorest.Api:
    app.config.update(API_TITLE="Dormer", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = flask_smorest.Api()
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(
        app,
        spec_kwargs={
            "marshmallow_plugin": MarshmallowPlugin(schema_name_resolver=_resolve_schema_name),
            "security": [{"accessToken": []}],
        },
    )
    api.spec.components.security_scheme("accessToken", {"type": "http", "scheme": "bearer"})
    return api
