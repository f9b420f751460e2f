"""Which terms a form that an admin maps can state, and whether it is complete enough to enable."""

from dataclasses import dataclass

from dormer.files.signer_positions import PositionKind, SignerRole
from dormer.forms.applicability import FormPurpose
from dormer.forms.assignments import AssignedValue
from dormer.forms.contract_terms import ContractTerm, get_contract_terms
from dormer.forms.expressions import evaluate_conditions
from dormer.forms.models import LibraryForm

# Every offer or agreement has these, so a form without them could never be generated.
ESSENTIAL_TERM_KEYS = {
    FormPurpose.PURCHASE_CONTRACT: ("buyers", "property", "price", "closing"),
    FormPurpose.BUYER_AGREEMENT: ("buyers", "compensation", "end_date"),
    FormPurpose.ADDENDUM: (),
}


@dataclass(frozen=True, kw_only=True)
class TermCoverage:
    key: str
    label: str
    has_field: bool
    can_be_printed: bool
    is_printed: bool


def list_term_coverage(form: LibraryForm) -> list[TermCoverage]:
    if form.has_ready_map:
        return []
    assigned_values = [assignment.value for assignment in form.assignments if assignment.value]
    return [
        TermCoverage(
            key=term.key,
            label=term.label,
            has_field=any(_states_term(value, term) for value in assigned_values),
            can_be_printed=not term.needs_field,
            is_printed=term.key in form.printed_term_keys,
        )
        for term in get_contract_terms(form.purpose)
    ]


def _states_term(value: AssignedValue, term: ContractTerm) -> bool:
    if value.name not in term.value_names:
        return False
    # A checkbox for a cash purchase does not state seller financing.
    if value.option and term.condition:
        return evaluate_conditions([term.condition], {value.name: value.option})
    return True


def list_enabling_obstacles(form: LibraryForm) -> list[str]:
    """Return what the admin still has to do, in their words."""
    if form.has_ready_map:
        return []
    obstacles = [
        f"Map a blank for {term.label}."
        for term in list_term_coverage(form)
        if term.key in ESSENTIAL_TERM_KEYS[form.purpose] and not term.has_field
    ]
    signers = [assignment.signer for assignment in form.assignments if assignment.signer]
    if not any(
        (signer.role, signer.kind) == (SignerRole.BUYER, PositionKind.SIGNATURE) for signer in signers
    ):
        obstacles.append("Map a blank for the buyer’s signature.")
    if form.preview_file is None:
        obstacles.append("Check the preview.")
    return obstacles
