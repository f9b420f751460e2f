"""Checks for an admin's map, whose form can have wording that contradicts an offer."""

from collections.abc import Collection, Iterator

from dormer.forms.applicability import FormPurpose
from dormer.forms.contract_terms import COMPENSATION_VALUE_NAMES, ContractTerm, get_contract_terms
from dormer.forms.field_maps import MapCheck
from dormer.forms.value_catalog import get_value_definitions

PAYER_CHECK = MapCheck(
    subject="compensation_payer",
    when=["compensation_payer=listing_broker|buyer"],
    message=(
        "The form has a blank for your compensation but none for who pays it, so it can read as paid by the "
        "seller. Ask an admin to map who pays, or take the compensation out of the offer."
    ),
)
ESCALATION_CHECK = MapCheck(
    subject="escalation_cap",
    when=["escalation_increment"],
    message="The form has a blank for the escalation cap but none for the increment. Ask an admin to map it.",
)


def list_custom_map_checks(
    purpose: FormPurpose, mapped_value_names: set[str], printed_term_keys: Collection[str]
) -> list[MapCheck]:
    checks = [
        check
        for term in get_contract_terms(purpose)
        if term.key in printed_term_keys
        for check in _list_wording_checks(term, purpose, mapped_value_names)
    ]
    if mapped_value_names & {*COMPENSATION_VALUE_NAMES} and "compensation_payer" not in mapped_value_names:
        checks.append(PAYER_CHECK)
    if "escalation_cap" in mapped_value_names and "escalation_increment" not in mapped_value_names:
        checks.append(ESCALATION_CHECK)
    return checks


def _list_wording_checks(
    term: ContractTerm, purpose: FormPurpose, mapped_value_names: set[str]
) -> Iterator[MapCheck]:
    """Fixed wording has its own day count, and stays in force when the offer waives `term`."""
    days_name, choice_name = term.value_names[0], f"{term.key}_choice"
    if not days_name.endswith("_days") or days_name in mapped_value_names:
        return
    yield MapCheck(
        subject=days_name,
        when=[days_name],
        message=(
            f"The form’s own wording sets {term.label}, so your {{{days_name}}} days aren’t printed. "
            "Check that the form says the same, because your deadlines will count from your number."
        ),
        is_blocking=False,
    )
    if choice_name in get_value_definitions(purpose) and choice_name not in mapped_value_names:
        yield MapCheck(
            subject=choice_name,
            when=[f"{choice_name}=waived"],
            message=(
                f"The form’s own wording includes {term.label}, and it has no box to waive it. "
                "Check that an addendum states the waiver."
            ),
            is_blocking=False,
        )
