from dataclasses import dataclass
from datetime import date
from typing import Annotated

from marshmallow import fields, validate

from dormer.core.fields import StateCode
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DeadlineType

MAX_DAY_COUNT = 730

DayCount = Annotated[
    int,
    fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(-MAX_DAY_COUNT, MAX_DAY_COUNT, error="Enter at most {max} days."),
    ),
]


@dataclass(frozen=True, kw_only=True)
class DueDateInput:
    state_code: StateCode
    deadline_type: DeadlineType
    anchor_on: date
    day_count: DayCount
    form_override: CountingOverride | None = None
