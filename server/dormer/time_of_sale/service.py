"""Changes to a transaction's time-of-sale items."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from typing import Any

from sqlalchemy import select

from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.documents.access import get_transaction_document
from dormer.time_of_sale.matching import format_jurisdiction, is_rule_applicable
from dormer.time_of_sale.models import TimeOfSaleItem, TimeOfSaleRule, TimeOfSaleStatus
from dormer.time_of_sale.rules import list_rules
from dormer.time_of_sale.schemas import TimeOfSaleItemInput
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction
from dormer.users.models import User

STATUS_VERBS = {
    TimeOfSaleStatus.OPEN: "Reopened",
    TimeOfSaleStatus.DONE: "Completed",
    TimeOfSaleStatus.WAIVED: "Waived",
}


def apply_rules(transaction: Transaction) -> None:
    """Add an item for each rule that applies, and delete the untouched items of rules that no longer do."""
    rules = [rule for rule in list_rules(transaction.brokerage_id) if is_rule_applicable(rule, transaction)]
    applicable_rule_ids = {rule.id for rule in rules}
    items_by_rule_id = {item.rule_id: item for item in _list_items(transaction) if item.rule_id}
    db.session.add_all(
        _create_rule_item(transaction, rule) for rule in rules if rule.id not in items_by_rule_id
    )
    for rule_id, item in items_by_rule_id.items():
        if rule_id not in applicable_rule_ids and _is_untouched(item):
            db.session.delete(item)


def add_item(transaction: Transaction, actor: User, item_input: TimeOfSaleItemInput) -> TimeOfSaleItem:
    record_activity(transaction, actor, f"Added “{item_input.label}” to time of sale")
    return insert_record(
        TimeOfSaleItem(
            brokerage_id=transaction.brokerage_id, transaction_id=transaction.id, **asdict(item_input)
        )
    )


def add_pending_document_item(transaction: Transaction, actor: User, label: str) -> TimeOfSaleItem:
    """Track a required document that has no file yet. An existing item with this `label` is returned."""
    return _find_item(transaction, label) or add_item(transaction, actor, TimeOfSaleItemInput(label=label))


def complete_pending_document_item(transaction: Transaction, actor: User, label: str) -> None:
    """Mark the item with `label` as done, if there is one."""
    if item := _find_item(transaction, label):
        update_item(transaction, item, actor, {"status": TimeOfSaleStatus.DONE})


def update_item(
    transaction: Transaction, item: TimeOfSaleItem, actor: User, changes: Mapping[str, Any]
) -> None:
    if document_id := changes.get("document_id"):
        get_transaction_document(transaction, document_id)

    previous_status = item.status
    for name, value in changes.items():
        setattr(item, name, value)
    if item.status == TimeOfSaleStatus.DONE and item.valid_day_count and item.issued_on is None:
        raise InvalidFieldsError({"issuedOn": "Enter the date it was issued, so its expiry can be checked."})
    if db.session.is_modified(item):
        verb = "Edited" if item.status == previous_status else STATUS_VERBS[item.status]
        record_activity(transaction, actor, f"{verb} “{item.label}”")


def remove_item(transaction: Transaction, item: TimeOfSaleItem, actor: User) -> None:
    if item.rule_id is not None:
        raise ConflictError("item_required_by_rule", f"item_id={item.id} has a rule and can only be waived")
    record_activity(transaction, actor, f"Removed “{item.label}” from time of sale")
    db.session.delete(item)


def _list_items(transaction: Transaction) -> Sequence[TimeOfSaleItem]:
    return db.session.scalars(select(TimeOfSaleItem).filter_by(transaction_id=transaction.id)).all()


def _find_item(transaction: Transaction, label: str) -> TimeOfSaleItem | None:
    return db.session.scalar(
        select(TimeOfSaleItem).filter_by(transaction_id=transaction.id, label=label, rule_id=None)
    )


def _is_untouched(item: TimeOfSaleItem) -> bool:
    return item.status == TimeOfSaleStatus.OPEN and not (item.document_id or item.note or item.issued_on)


def _create_rule_item(transaction: Transaction, rule: TimeOfSaleRule) -> TimeOfSaleItem:
    return TimeOfSaleItem(
        brokerage_id=transaction.brokerage_id,
        transaction_id=transaction.id,
        rule_id=rule.id,
        jurisdiction=format_jurisdiction(rule),
        label=rule.label,
        required=rule.required,
        milestone=rule.milestone,
        responsible_party=rule.responsible_party,
        valid_day_count=rule.valid_day_count,
    )
