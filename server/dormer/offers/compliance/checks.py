"""Runs every rule, grouped into the checks that the review screen names."""

from dataclasses import dataclass

from dormer.offers.compliance import date_rules, form_rules, money_rules, party_rules
from dormer.offers.compliance.findings import ComplianceContext, Finding, Rule

RULES_BY_CHECK_LABEL: dict[str, list[Rule]] = {
    "Buyers": [party_rules.check_buyers, party_rules.check_buyer_identity],
    "Property and listing": [party_rules.check_property, party_rules.check_listing],
    "Price": [money_rules.check_price, money_rules.check_escalation],
    "Buyer agreement and compensation": [money_rules.check_buyer_agreement, money_rules.check_compensation],
    "Earnest money": [money_rules.check_earnest_money, money_rules.check_option_period],
    "Financing and seller contribution": [money_rules.check_financing, money_rules.check_concession_cap],
    "Contingencies": [
        date_rules.check_contingency_choices,
        date_rules.check_waivers,
        date_rules.check_deadlines_before_closing,
    ],
    "Closing and expiry": [date_rules.check_closing, date_rules.check_expiry],
    "Required documents": [party_rules.check_documents],
}


@dataclass(frozen=True)
class ComplianceResult:
    findings: list[Finding]
    passed_check_labels: list[str]


def run_checks(context: ComplianceContext) -> ComplianceResult:
    findings_by_label = {
        label: [finding for rule in rules for finding in rule(context)]
        for label, rules in RULES_BY_CHECK_LABEL.items()
    }
    if context.form_set and context.form_set.forms:
        findings_by_label[form_rules.FORMS_CHECK_LABEL] = list(form_rules.check_forms(context.form_set))
    return ComplianceResult(
        [finding for findings in findings_by_label.values() for finding in findings],
        [label for label, findings in findings_by_label.items() if not findings],
    )


def check_negotiated_terms(context: ComplianceContext) -> list[Finding]:
    """Run the rules that a counter can break. Its expiry may have passed by the time it is recorded."""
    rules = [
        money_rules.check_price,
        money_rules.check_escalation,
        money_rules.check_compensation,
        money_rules.check_earnest_money,
        money_rules.check_option_period,
        money_rules.check_financing,
        money_rules.check_concession_cap,
        date_rules.check_contingency_choices,
        date_rules.check_waivers,
        date_rules.check_closing,
    ]
    return [finding for rule in rules for finding in rule(context)]
