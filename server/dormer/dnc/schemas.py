from dataclasses import dataclass
from datetime import date
from typing import Annotated

from marshmallow import ValidationError, fields

from dormer.core.fields import TextField
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.dnc.models import DncImportStatus, DncResult
from dormer.dnc.phone_input import UsPhone


class ReasonField(TextField):
    def normalize_text(self, text: str) -> str:
        if not text:
            raise ValidationError("Enter a reason.")
        return text


class AccountNumberField(TextField):
    max_length = 40


@dataclass(frozen=True, kw_only=True)
class DncCheckInput:
    phone: UsPhone


@dataclass(frozen=True, kw_only=True)
class DncEntryInput:
    phone: UsPhone
    reason: Annotated[str, ReasonField]


@dataclass(frozen=True, kw_only=True)
class DncEntrySearch(PageQuery):
    # Part of a number, or words of the reason.
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class DncInquiryFilter:
    result: DncResult | None = None
    # Inclusive, in the caller's office time.
    from_on: date | None = None
    to_on: date | None = None


@dataclass(frozen=True, kw_only=True)
class DncInquirySearch(DncInquiryFilter, PageQuery):
    # Part of a number, or words of the member's name.
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class DncSubscriptionInput:
    # Blank removes it.
    account_number: Annotated[str, AccountNumberField]


@dataclass(frozen=True, kw_only=True)
class DncEntryImportResult:
    added_count: int
    already_listed_count: int
    # Spreadsheet rows with a value that is not a US number.
    invalid_row_numbers: list[int]


class DncEntrySchema(ResponseSchema):
    id = fields.UUID()
    phone_e164 = fields.String()
    reason = fields.String(allow_none=True)
    added_by_name = fields.String(allow_none=True)
    created_at = fields.DateTime()


class DncInquirySchema(ResponseSchema):
    id = fields.UUID()
    phone_e164 = fields.String()
    result = fields.Enum(DncResult)
    list_date = fields.Date(allow_none=True)
    is_stale = fields.Boolean()
    user_name = fields.String()
    created_at = fields.DateTime()


class DncCheckSchema(DncInquirySchema):
    entry = fields.Nested(DncEntrySchema, allow_none=True)


class DncImportSchema(ResponseSchema):
    id = fields.UUID()
    file_name = fields.String()
    status = fields.Enum(DncImportStatus)
    progress_percent = fields.Integer()
    phone_number_count = fields.Integer()
    area_code_count = fields.Integer()
    failure_reason = fields.String(allow_none=True)
    needs_confirmation = fields.Boolean()
    created_at = fields.DateTime()


class DncAreaCodeStatusSchema(ResponseSchema):
    area_code = fields.Integer()
    phone_number_count = fields.Integer()
    list_date = fields.Date()
    age_days = fields.Integer()
    is_stale = fields.Boolean()


class DncNationalListSchema(ResponseSchema):
    account_number = fields.String(allow_none=True)
    area_codes = fields.List(fields.Nested(DncAreaCodeStatusSchema))
    latest_import = fields.Nested(DncImportSchema, allow_none=True)
