from functools import cache

from dev.seed.context import SeedContext
from dormer.buyer_agreements.models import AgreementBuyer, BuyerAgreement
from dormer.buyer_agreements.pdf import AgreementPdf, render_agreement_html, store_agreement_pdf
from dormer.core.database import insert_record
from dormer.files.pdf_rendering import convert_html_to_pdf
from dormer.files.signer_positions import list_signer_positions

# Oldest first: buyers, basis points, cents, search area, term as days from today, and whether signed.
AGREEMENTS = [
    (["Ben Carlson"], 250, None, "Roseville and Shoreview", (-200, -20), True),
    (["Mei Tanaka"], None, 9_500_00, "St. Paul", (-78, 12), True),
    (["Jordan Reyes", "Sam Reyes"], 250, None, "South Minneapolis and Richfield", (-21, 159), True),
    (["Omar Haddad", "Leila Haddad"], 270, None, "Plymouth and Maple Grove", (0, 90), False),
]


@cache
def _render_pdf(html: str) -> AgreementPdf:
    rendered_pdf = convert_html_to_pdf(html)
    return AgreementPdf(
        content=rendered_pdf.content, positions=list_signer_positions(rendered_pdf), is_summary=False
    )


def _fill_signature_lines(html: str, agreement: BuyerAgreement) -> str:
    buyer_names = {f"buyer-{index}": buyer.name for index, buyer in enumerate(agreement.buyers)}
    for signer_key, name in {**buyer_names, "agent-0": agreement.owner.name}.items():
        for kind, text in (("signature", f"/s/ {name}"), ("date", f"{agreement.starts_on:%m/%d/%Y}")):
            line_start = f'id="{kind}-{signer_key}">'
            html = html.replace(
                line_start, f'{line_start}<div style="padding-top: 16pt; font-size: 11pt">{text}</div>'
            )
    return html


def _build_buyer(name: str, index: int) -> AgreementBuyer:
    return AgreementBuyer(
        name=name, email=f"{name.lower().replace(' ', '.')}@example.com", phone=f"+1952555014{index}"
    )


def seed_buyer_agreements(context: SeedContext) -> None:
    for index, (names, basis_points, cents, area, (start_offset, end_offset), is_signed) in enumerate(
        AGREEMENTS
    ):
        agreement = insert_record(
            BuyerAgreement(
                brokerage_id=context.brokerage.id,
                owner=context.agent,
                buyers=[_build_buyer(name, 2 * index + offset) for offset, name in enumerate(names)],
                state_code=context.office.state_code,
                compensation_basis_points=basis_points,
                compensation_cents=cents,
                starts_on=context.get_date(start_offset),
                expires_on=context.get_date(end_offset),
                is_exclusive=True,
                search_area=area,
                protection_day_count=60,
                created_at=context.get_instant(start_offset, 0),
            )
        )
        html = render_agreement_html(agreement)
        store_agreement_pdf(
            agreement, _render_pdf(_fill_signature_lines(html, agreement) if is_signed else html)
        )
        if is_signed:
            agreement.signed_file, agreement.signed_at = agreement.file, context.get_instant(start_offset, 15)
