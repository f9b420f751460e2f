from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.time_of_sale import rules
from dormer.time_of_sale.access import get_visible_rule
from dormer.time_of_sale.models import TimeOfSaleRule
from dormer.time_of_sale.schemas import TimeOfSaleRuleInput, TimeOfSaleRuleSchema
from dormer.users.access import STAFF_ROLES, get_current_user, require_role

blueprint = ApiBlueprint("time_of_sale_rules", __name__)


@blueprint.get("/time-of-sale-rules")
@require_role(*STAFF_ROLES)
@blueprint.returns_page(TimeOfSaleRuleSchema)
def list_time_of_sale_rules() -> Page[TimeOfSaleRule]:
    return Page(rules.list_rules(get_current_user().brokerage_id), None)


@blueprint.post("/time-of-sale-rules")
@require_role(*STAFF_ROLES)
@blueprint.body(TimeOfSaleRuleInput)
@blueprint.returns(TimeOfSaleRuleSchema, 201)
def create_time_of_sale_rule(rule_input: TimeOfSaleRuleInput) -> TimeOfSaleRule:
    return rules.create_rule(get_current_user(), rule_input)


@blueprint.put("/time-of-sale-rules/<uuid:time_of_sale_rule_id>")
@require_role(*STAFF_ROLES)
@blueprint.body(TimeOfSaleRuleInput)
@blueprint.returns(TimeOfSaleRuleSchema)
def update_time_of_sale_rule(rule_input: TimeOfSaleRuleInput, time_of_sale_rule_id: UUID) -> TimeOfSaleRule:
    user = get_current_user()
    return rules.update_rule(user, get_visible_rule(user, time_of_sale_rule_id), rule_input)


@blueprint.delete("/time-of-sale-rules/<uuid:time_of_sale_rule_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def delete_time_of_sale_rule(time_of_sale_rule_id: UUID) -> None:
    user = get_current_user()
    rules.delete_rule(user, get_visible_rule(user, time_of_sale_rule_id))
