"""A brokerage's rules: the defaults, overlaid with its own edits and additions."""

from dataclasses import asdict
from uuid import UUID, uuid5

from sqlalchemy import select

from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.time_of_sale.default_rules import DEFAULT_RULES
from dormer.time_of_sale.models import TimeOfSaleRule
from dormer.time_of_sale.schemas import TimeOfSaleRuleInput
from dormer.users.models import User


def list_rules(brokerage_id: UUID) -> list[TimeOfSaleRule]:
    """Return the rules in force. An unedited default is a transient object, which has no row."""
    default_rules = [
        TimeOfSaleRule(id=uuid5(brokerage_id, key), brokerage_id=brokerage_id, **vars(rule_input))
        for key, rule_input in DEFAULT_RULES.items()
    ]
    stored_rules = db.session.scalars(select(TimeOfSaleRule).filter_by(brokerage_id=brokerage_id))
    rules_by_id = {rule.id: rule for rule in [*default_rules, *stored_rules]}
    return sorted(
        (rule for rule in rules_by_id.values() if not rule.is_deleted),
        key=lambda rule: (rule.state_code, rule.city or rule.county or "", rule.label),
    )


def create_rule(actor: User, rule_input: TimeOfSaleRuleInput) -> TimeOfSaleRule:
    rule = insert_record(TimeOfSaleRule(brokerage_id=actor.brokerage_id, **asdict(rule_input)))
    _audit_rule_change(actor, rule, "create", "Added")
    return rule


def update_rule(actor: User, rule: TimeOfSaleRule, rule_input: TimeOfSaleRuleInput) -> TimeOfSaleRule:
    for name, value in asdict(rule_input).items():
        setattr(rule, name, value)
    db.session.add(rule)
    _audit_rule_change(actor, rule, "update", "Edited")
    return rule


def delete_rule(actor: User, rule: TimeOfSaleRule) -> None:
    rule.is_deleted = True
    db.session.add(rule)
    _audit_rule_change(actor, rule, "delete", "Deleted")


def _audit_rule_change(actor: User, rule: TimeOfSaleRule, action: str, verb: str) -> None:
    summary = f"{verb} the time-of-sale rule “{rule.label}”"
    record_audit_event(actor.brokerage_id, actor.id, f"time_of_sale_rule.{action}", summary)
