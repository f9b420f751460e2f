from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum

from dormer.core.fields import Name
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DeadlineAnchor, DeadlineType
from dormer.deadlines.schemas import DayCount


@dataclass(frozen=True, kw_only=True)
class TimelinePeriod:
    deadline_type: DeadlineType
    # Negative to count back from the anchor.
    day_count: DayCount
    anchor: DeadlineAnchor = DeadlineAnchor.ACCEPTANCE
    # Defaults to the usual title of `deadline_type`.
    title: Name | None = None
    # What a period with the `document` anchor waits for, such as "HOA documents".
    document_name: Name | None = None


@dataclass(frozen=True, kw_only=True)
class ContractDates:
    accepted_on: date
    close_date: date


@dataclass(frozen=True, kw_only=True)
class TimelineInput(ContractDates):
    """The timeline has a deadline for each of `periods`, and one for closing."""

    periods: list[TimelinePeriod] = field(default_factory=list)
    closing_time: time | None = None
    form_override: CountingOverride | None = None


@dataclass(frozen=True, kw_only=True)
class PeriodSuggestion:
    deadline_type: DeadlineType
    title: str
    day_count: int
    anchor: DeadlineAnchor
    document_name: str | None
    is_usual: bool


@dataclass(frozen=True, kw_only=True)
class TimelineDefaults:
    preset_description: str
    office_override: CountingOverride
    periods: list[PeriodSuggestion]


class TimelineChange(StrEnum):
    ADDED = "added"
    MOVED = "moved"
    UNCHANGED = "unchanged"
    SKIPPED_DONE = "skipped_done"
    SKIPPED_MANUALLY_EDITED = "skipped_manually_edited"


@dataclass(frozen=True, kw_only=True)
class TimelineEntry:
    title: str
    deadline_type: DeadlineType
    change: TimelineChange
    # Null while the deadline waits for a document.
    due_on: date | None
    due_at: datetime | None
    previous_due_on: date | None
    explanation: str
    warning: str | None


@dataclass(frozen=True, kw_only=True)
class TimelinePreview:
    timezone: str
    entries: list[TimelineEntry]
