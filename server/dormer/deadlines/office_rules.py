"""An office's overrides of the state presets."""

from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import OfficeCountingRule


def find_office_override(office_id: UUID, state_code: str) -> CountingOverride | None:
    rule = db.session.scalar(select(OfficeCountingRule).filter_by(office_id=office_id, state_code=state_code))
    if rule is None:
        return None
    return CountingOverride(day_unit=rule.day_unit, rolls_forward=rule.rolls_forward, end_time=rule.end_time)
