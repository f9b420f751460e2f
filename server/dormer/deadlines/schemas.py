from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, NotRequired, TypedDict
from uuid import UUID

from marshmallow import fields, validate

from dormer.core.fields import DateField, InstantField, Name, NameField, StateCode
from dormer.core.schemas import RequestSchema, ResponseSchema
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import (
    DEFAULT_REMIND_DAYS_BEFORE,
    MAX_REMIND_DAYS_BEFORE,
    DayUnit,
    DeadlineAnchor,
    DeadlineType,
)

MAX_DAY_COUNT = 730
REMINDER_RANGE = validate.Range(0, MAX_REMIND_DAYS_BEFORE, error="Choose 0 to {max} days.")

DayCount = Annotated[
    int,
    fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(-MAX_DAY_COUNT, MAX_DAY_COUNT, error="Enter at most {max} days."),
    ),
]
RemindDaysBefore = Annotated[
    int, fields.Integer(load_default=DEFAULT_REMIND_DAYS_BEFORE, strict=True, validate=REMINDER_RANGE)
]


@dataclass(frozen=True, kw_only=True)
class DueDateInput:
    state_code: StateCode
    deadline_type: DeadlineType
    anchor_on: date
    day_count: DayCount
    form_override: CountingOverride | None = None


@dataclass(frozen=True, kw_only=True)
class DeadlineInput:
    id: UUID | None = None
    title: Name
    due_at: datetime
    remind_days_before: RemindDaysBefore


class DeadlineChangesSchema(RequestSchema):
    """Only the changed fields, with the `updated_at` that the edit was based on."""

    updated_at = InstantField(required=True)
    title = NameField()
    due_at = InstantField()
    done = fields.Boolean()
    remind_days_before = fields.Integer(strict=True, validate=REMINDER_RANGE)
    document_received_on = DateField(allow_none=True)


class DeadlineChanges(TypedDict):
    updated_at: datetime
    title: NotRequired[str]
    due_at: NotRequired[datetime]
    done: NotRequired[bool]
    remind_days_before: NotRequired[int]
    document_received_on: NotRequired[date | None]


class DeadlineSchema(ResponseSchema):
    id = fields.UUID()
    transaction_id = fields.UUID()
    address = fields.String(attribute="transaction.address")
    timezone = fields.String(attribute="transaction.timezone")
    title = fields.String()
    deadline_type = fields.Enum(DeadlineType)
    due_at = fields.DateTime(allow_none=True)
    done = fields.Boolean()
    done_at = fields.DateTime(allow_none=True)
    cancelled = fields.Boolean()
    remind_days_before = fields.Integer()
    anchor = fields.Enum(DeadlineAnchor, allow_none=True)
    day_count = fields.Integer()
    day_unit = fields.Enum(DayUnit)
    document_name = fields.String(allow_none=True)
    document_received_on = fields.Date(allow_none=True)
    explanation = fields.String(allow_none=True)
    manually_edited = fields.Boolean()
    updated_at = fields.DateTime()


@dataclass(frozen=True, kw_only=True)
class DeadlineReminder:
    deadline_id: UUID
    title: str
    body: str
    remind_at: datetime
    link_path: str


@dataclass(frozen=True, kw_only=True)
class DeadlineReminders:
    upcoming: list[DeadlineReminder]
    # Reminders whose time has come, for deadlines that are not yet due.
    current: list[DeadlineReminder]


@dataclass(frozen=True, kw_only=True)
class OfficeRuleInput(CountingOverride):
    """With every override null, the office returns to the state's preset."""

    office_id: UUID
    state_code: StateCode


@dataclass(frozen=True, kw_only=True)
class StatePreset:
    state_code: str
    state_name: str
    description: str


@dataclass(frozen=True, kw_only=True)
class StateOverride(CountingOverride):
    state_code: str


@dataclass(frozen=True, kw_only=True)
class OfficeCounting:
    office_id: UUID
    office_name: str
    # The office's own state, even if nothing is overridden, then each other state that it overrides.
    states: list[StateOverride]


@dataclass(frozen=True, kw_only=True)
class CountingSettings:
    presets: list[StatePreset]
    offices: list[OfficeCounting]
