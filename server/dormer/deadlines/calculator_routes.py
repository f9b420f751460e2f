from dormer.addresses.timezones import get_property_timezone
from dormer.core.api import ApiBlueprint
from dormer.deadlines.calculator import DueDate, calculate_due_date
from dormer.deadlines.counting_rules import resolve_counting_rule
from dormer.deadlines.office_rules import find_office_override
from dormer.deadlines.schemas import DueDateInput
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("deadline_calculator", __name__)


@blueprint.post("/deadlines/calculate")
@blueprint.body(DueDateInput)
@blueprint.returns(DueDate)
def calculate_deadline(due_date_input: DueDateInput) -> DueDate:
    office = get_current_user().office
    state_code = due_date_input.state_code
    rule = resolve_counting_rule(
        state_code,
        due_date_input.deadline_type,
        due_date_input.day_count,
        office_override=find_office_override(office.id, state_code),
        form_override=due_date_input.form_override,
    )
    return calculate_due_date(
        due_date_input.anchor_on,
        due_date_input.day_count,
        rule,
        deadline_type=due_date_input.deadline_type,
        state_code=state_code,
        timezone=get_property_timezone(state_code, None, office.timezone),
    )
