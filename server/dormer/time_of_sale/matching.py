"""Whether a rule applies to a property. An unknown fact matches, because a missed item can stop a closing."""

import re

from dormer.core.clock import get_today
from dormer.time_of_sale.models import PropertyCondition, TimeOfSaleRule
from dormer.transactions.models import Transaction

LOCALITY_ABBREVIATIONS = {"saint": "st", "fort": "ft", "mount": "mt", "heights": "hts"}


def is_rule_applicable(rule: TimeOfSaleRule, transaction: Transaction) -> bool:
    return (
        rule.state_code == transaction.state_code
        and _is_same_locality(rule.county, transaction.county)
        and _is_same_locality(rule.city, transaction.city)
        and _meets_condition(rule.condition, transaction)
        and _meets_min_age(rule.min_age_years, transaction)
    )


def format_jurisdiction(rule: TimeOfSaleRule) -> str:
    return ", ".join(name for name in (rule.city or rule.county, rule.state_code) if name)


def _is_same_locality(rule_locality: str | None, property_locality: str | None) -> bool:
    """An unknown locality is the exception: it would otherwise match every city's rules in the state."""
    if rule_locality is None:
        return True
    return _normalize_locality(rule_locality) == _normalize_locality(property_locality or "")


def _normalize_locality(name: str) -> list[str]:
    words = re.findall(r"\w+", name.casefold())
    return [LOCALITY_ABBREVIATIONS.get(word, word) for word in words if word != "county"]


def _meets_condition(condition: PropertyCondition, transaction: Transaction) -> bool:
    facts = {
        PropertyCondition.ALWAYS: True,
        PropertyCondition.HAS_SEPTIC: transaction.has_septic,
        PropertyCondition.HAS_WELL: transaction.has_well,
        PropertyCondition.HAS_HOA: transaction.has_hoa,
    }
    return facts[condition] is not False


def _meets_min_age(min_age_years: int | None, transaction: Transaction) -> bool:
    if min_age_years is None or transaction.year_built is None:
        return True
    sale_date = transaction.close_date or get_today(transaction.timezone)
    return sale_date.year - transaction.year_built >= min_age_years
