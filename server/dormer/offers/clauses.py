"""Clauses and notices that Dormer prints itself, so that they need no uploaded file."""

from dataclasses import dataclass

from dormer.core.formatting import format_cents
from dormer.offers.terms import FinancingType, OfferTerms


@dataclass(frozen=True, kw_only=True)
class Clause:
    key: str
    title: str
    reason: str
    text: str


WIRE_FRAUD_NOTICE = Clause(
    key="wire_fraud_notice",
    title="Wire-fraud notice",
    reason="Included with every offer",
    text=(
        "Criminals send convincing emails and texts with false wiring instructions, and money sent to "
        "them is rarely recovered. Before you send any money, call the title company or your agent at "
        "a number you already know, and confirm the instructions aloud. Treat any change of "
        "instructions as fraud. If you have sent money by mistake, call your bank at once and report "
        "it at ic3.gov."
    ),
)

# The wording is prescribed by 38 CFR 36.4303(k), as Colorado's CBS1 contract quotes it.
VA_ESCAPE_CLAUSE = Clause(
    key="va_escape_clause",
    title="VA escape clause",
    reason="Required for VA financing",
    text=(
        "It is expressly agreed that, notwithstanding any other provisions of this contract, the "
        "purchaser shall not incur any penalty by forfeiture of earnest money or otherwise or be "
        "obligated to complete the purchase of the property described herein, if the contract "
        "purchase price or cost exceeds the reasonable value of the property established by the "
        "Department of Veterans Affairs. The purchaser shall, however, have the privilege and option "
        "of proceeding with the consummation of this contract without regard to the amount of the "
        "reasonable value established by the Department of Veterans Affairs."
    ),
)


def _create_fha_amendatory_clause(price_cents: int) -> Clause:
    """The wording is prescribed by HUD Handbook 4000.1."""
    return Clause(
        key="fha_amendatory_clause",
        title="FHA amendatory clause",
        reason="Required for FHA financing",
        text=(
            "It is expressly agreed that notwithstanding any other provisions of this contract, the "
            "purchaser shall not be obligated to complete the purchase of the property described "
            "herein or to incur any penalty by forfeiture of earnest money deposits or otherwise, "
            "unless the purchaser has been given, in accordance with HUD/FHA or VA requirements, a "
            "written statement by the Federal Housing Commissioner, Department of Veterans Affairs, "
            "or a Direct Endorsement lender setting forth the appraised value of the property of not "
            f"less than {format_cents(price_cents)}. The purchaser shall have the privilege and option "
            "of proceeding with consummation of the contract without regard to the amount of the "
            "appraised valuation. The appraised valuation is arrived at to determine the maximum "
            "mortgage the Department of Housing and Urban Development will insure. HUD does not "
            "warrant the value or the condition of the property. The purchaser should satisfy "
            "himself/herself that the price and condition of the property are acceptable."
        ),
    )


def find_loan_clause(terms: OfferTerms) -> Clause | None:
    if terms.financing == FinancingType.FHA:
        return _create_fha_amendatory_clause(terms.price_cents or 0)
    return VA_ESCAPE_CLAUSE if terms.financing == FinancingType.VA else None


def list_clauses(terms: OfferTerms) -> list[Clause]:
    loan_clause = find_loan_clause(terms)
    return [loan_clause, WIRE_FRAUD_NOTICE] if loan_clause else [WIRE_FRAUD_NOTICE]
