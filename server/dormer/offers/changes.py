"""What differs between two sets of terms."""

from dataclasses import dataclass

from dormer.offers.descriptions import describe_terms
from dormer.offers.terms import OfferTerms


@dataclass(frozen=True)
class TermChange:
    field: str
    label: str
    old_text: str
    new_text: str


def list_term_changes(old_terms: OfferTerms, new_terms: OfferTerms, timezone: str) -> list[TermChange]:
    line_pairs = zip(describe_terms(old_terms, timezone), describe_terms(new_terms, timezone), strict=True)
    changes = [
        TermChange(old_line.field, old_line.label, old_line.text or "None", new_line.text or "None")
        for old_line, new_line in line_pairs
        if old_line.text != new_line.text
    ]
    if old_terms.form_answers != new_terms.form_answers:
        changes.append(TermChange("formAnswers", "State form answers", "Earlier answers", "Revised"))
    return changes
