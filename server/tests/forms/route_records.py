from tests.forms.factories import create_sample_form

BROKERAGE_RECORDS = {
    "form_id": lambda member: create_sample_form(member).id,
}
