"""Starting points from public city and state pages. They are not legal advice, and a brokerage edits them."""

from dormer.time_of_sale.models import Milestone, PropertyCondition
from dormer.time_of_sale.schemas import TimeOfSaleRuleInput


def _create_city_rule(label: str, city: str, state_code: str, milestone: Milestone) -> TimeOfSaleRuleInput:
    return TimeOfSaleRuleInput(label=label, city=city, state_code=state_code, milestone=milestone)


def _create_housing_report_rule(city: str) -> TimeOfSaleRuleInput:
    return _create_city_rule("Truth-in-housing evaluation report", city, "MN", Milestone.BEFORE_MARKETING)


def _create_point_of_sale_rule(city: str) -> TimeOfSaleRuleInput:
    return _create_city_rule("Point-of-sale inspection", city, "OH", Milestone.BEFORE_CONTRACT)


def _create_california_rule(label: str, city: str) -> TimeOfSaleRuleInput:
    return _create_city_rule(label, city, "CA", Milestone.BEFORE_CLOSING)


# A rule's ID is derived from its key, so a key must never change.
DEFAULT_RULES = {
    "minneapolis_housing_report": _create_housing_report_rule("Minneapolis"),
    "st_paul_housing_report": _create_housing_report_rule("St. Paul"),
    "bloomington_housing_report": _create_housing_report_rule("Bloomington"),
    "shaker_heights_inspection": _create_point_of_sale_rule("Shaker Heights"),
    "maple_heights_inspection": _create_point_of_sale_rule("Maple Heights"),
    "los_angeles_plumbing": _create_california_rule("Low-flow plumbing certificate", "Los Angeles"),
    "los_angeles_gas_valve": _create_california_rule("Gas shutoff valve", "Los Angeles"),
    "los_angeles_smoke_alarms": _create_california_rule("Smoke alarms", "Los Angeles"),
    "los_angeles_water_heater": _create_california_rule("Water heater straps", "Los Angeles"),
    "oakland_sewer_lateral": _create_california_rule("Sewer lateral certificate", "Oakland"),
    "massachusetts_smoke_certificate": TimeOfSaleRuleInput(
        label="Smoke and CO certificate",
        state_code="MA",
        milestone=Milestone.BEFORE_CLOSING,
        valid_day_count=60,
    ),
    "massachusetts_title_5": TimeOfSaleRuleInput(
        label="Title 5 septic inspection",
        state_code="MA",
        condition=PropertyCondition.HAS_SEPTIC,
        milestone=Milestone.BEFORE_CLOSING,
        valid_day_count=730,
    ),
    "austin_energy_audit": TimeOfSaleRuleInput(
        label="Energy audit",
        state_code="TX",
        city="Austin",
        min_age_years=10,
        milestone=Milestone.BEFORE_OPTION_END,
    ),
}
