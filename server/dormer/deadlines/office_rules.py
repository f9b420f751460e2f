"""An office's overrides of the state presets."""

from dataclasses import asdict
from uuid import UUID

from holidays.countries.united_states import UnitedStates
from sqlalchemy import delete, select

from dormer.brokerages.models import Office
from dormer.core.database import db, insert_record
from dormer.deadlines.counting_rules import CountingOverride, get_preset_description
from dormer.deadlines.models import OfficeCountingRule
from dormer.deadlines.schemas import (
    CountingSettings,
    OfficeCounting,
    OfficeRuleInput,
    StateOverride,
    StatePreset,
)

STATE_PRESETS = [
    StatePreset(state_code=state_code, state_name=state_name, description=get_preset_description(state_code))
    for state_name, state_code in sorted(UnitedStates.subdivisions_aliases.items())
]


def find_office_override(office_id: UUID, state_code: str) -> CountingOverride | None:
    rule = db.session.scalar(select(OfficeCountingRule).filter_by(office_id=office_id, state_code=state_code))
    return _get_override(rule) if rule else None


def set_office_override(office: Office, rule_input: OfficeRuleInput) -> None:
    key = {"office_id": office.id, "state_code": rule_input.state_code}
    db.session.execute(delete(OfficeCountingRule).filter_by(**key))
    rule = OfficeCountingRule(
        **key,
        brokerage_id=office.brokerage_id,
        day_unit=rule_input.day_unit,
        rolls_forward=rule_input.rolls_forward,
        end_time=rule_input.end_time,
    )
    if _get_override(rule) != CountingOverride():
        insert_record(rule)


def get_counting_settings(brokerage_id: UUID) -> CountingSettings:
    rows = db.session.execute(
        select(Office, OfficeCountingRule)
        .outerjoin(OfficeCountingRule, OfficeCountingRule.office_id == Office.id)
        .where(Office.brokerage_id == brokerage_id)
        .order_by(Office.name, OfficeCountingRule.state_code)
    )
    states_by_office: dict[Office, dict[str, StateOverride]] = {}
    for office, rule in rows:
        states = states_by_office.setdefault(
            office, {office.state_code: StateOverride(state_code=office.state_code)}
        )
        if rule:
            states[rule.state_code] = StateOverride(state_code=rule.state_code, **asdict(_get_override(rule)))
    return CountingSettings(
        presets=STATE_PRESETS,
        offices=[
            OfficeCounting(office_id=office.id, office_name=office.name, states=list(states.values()))
            for office, states in states_by_office.items()
        ],
    )


def _get_override(rule: OfficeCountingRule) -> CountingOverride:
    return CountingOverride(day_unit=rule.day_unit, rolls_forward=rule.rolls_forward, end_time=rule.end_time)
