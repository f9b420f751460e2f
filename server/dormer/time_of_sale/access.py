from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.time_of_sale.models import TimeOfSaleItem, TimeOfSaleRule
from dormer.time_of_sale.rules import list_rules
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction
from dormer.users.models import User


def get_visible_rule(user: User, rule_id: UUID) -> TimeOfSaleRule:
    rules_by_id = {rule.id: rule for rule in list_rules(user.brokerage_id)}
    return require_found(rules_by_id.get(rule_id), f"time_of_sale_rule_id={rule_id}")


def get_visible_item(user: User, item_id: UUID) -> TimeOfSaleItem:
    statement = (
        select(TimeOfSaleItem)
        .join(Transaction)
        .where(TimeOfSaleItem.id == item_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"time_of_sale_item_id={item_id}")
