from typing import TypedDict

from flask_smorest.fields import Upload
from marshmallow import Schema, fields
from werkzeug.datastructures import FileStorage

from dormer.core.schemas import ResponseSchema


class FileUploadSchema(Schema):
    """One `file` part, or several images that become the pages of one PDF."""

    file = fields.List(Upload(), required=True, error_messages={"required": "Choose a file."})


class FileUpload(TypedDict):
    file: list[FileStorage]


class StoredFileSchema(ResponseSchema):
    id = fields.UUID()
    mime_type = fields.String()
    size_bytes = fields.Integer()
    page_count = fields.Integer()
