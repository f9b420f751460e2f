from dormer.core.api import ApiBlueprint
from dormer.deadlines import office_rules
from dormer.deadlines.schemas import CountingSettings, OfficeRuleInput
from dormer.users.access import STAFF_ROLES, get_current_user, get_visible_office, require_role

blueprint = ApiBlueprint("office_counting_rules", __name__)


@blueprint.get("/counting-rules")
@require_role(*STAFF_ROLES)
@blueprint.returns(CountingSettings)
def get_counting_settings() -> CountingSettings:
    return office_rules.get_counting_settings(get_current_user().brokerage_id)


@blueprint.put("/counting-rules")
@require_role(*STAFF_ROLES)
@blueprint.body(OfficeRuleInput)
@blueprint.returns(CountingSettings)
def set_office_counting_rule(rule_input: OfficeRuleInput) -> CountingSettings:
    user = get_current_user()
    office_rules.set_office_override(get_visible_office(user, rule_input.office_id), rule_input)
    return office_rules.get_counting_settings(user.brokerage_id)
