"""Invented fillable PDFs for the seed and the tests. They have no legal meaning."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.colors import transparent
from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

PAGE_WIDTH, PAGE_HEIGHT = letter
MARGIN = 54
FONT_NAME, FONT_SIZE = "Times-Roman", 11
LINE_HEIGHT = 27
FIELD_HEIGHT, CHECKBOX_SIZE = 15, 11
# `[name:width]` is a text field and `[name]` a checkbox.
FIELD_PATTERN = re.compile(r"\[(\w+)(?::(\d+))?\]")
PAGE_BREAK = "---"


@dataclass(frozen=True)
class SampleForm:
    content: bytes
    field_ids_by_name: dict[str, str]


def draw_form(title: str, lines: Sequence[str]) -> SampleForm:
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter, invariant=True)
    field_ids_by_name: dict[str, str] = {}
    baseline = _start_page(canvas, title)
    for line in lines:
        if line == PAGE_BREAK:
            canvas.showPage()
            baseline = _start_page(canvas, title)
        else:
            field_ids_by_name |= _draw_line(canvas, line, baseline)
            baseline -= LINE_HEIGHT
    canvas.showPage()
    canvas.save()
    return SampleForm(output.getvalue(), field_ids_by_name)


def _start_page(canvas: Canvas, title: str) -> int:
    canvas.setFont("Times-Bold", 16)
    canvas.drawCentredString(PAGE_WIDTH / 2, PAGE_HEIGHT - 72, title)
    canvas.setFont("Times-Italic", 9)
    canvas.drawCentredString(PAGE_WIDTH / 2, 40, f"Invented for demonstration. Page {canvas.getPageNumber()}")
    canvas.setFont(FONT_NAME, FONT_SIZE)
    canvas.setLineWidth(0.5)
    return int(PAGE_HEIGHT) - 120


def _draw_line(canvas: Canvas, line: str, baseline: int) -> dict[str, str]:
    field_ids_by_name = {}
    left, text_start = MARGIN, 0
    for match in FIELD_PATTERN.finditer(line):
        text, (name, width_text) = line[text_start : match.start()], match.groups()
        canvas.drawString(left, baseline, text)
        left += round(canvas.stringWidth(text, FONT_NAME, FONT_SIZE))
        bottom = baseline - 2
        if width_text:
            width, height = int(width_text), FIELD_HEIGHT
            canvas.line(left, bottom, left + width, bottom)
            canvas.acroForm.textfield(
                name=name, x=left, y=bottom, width=width, height=height, borderWidth=0, fillColor=transparent
            )
        else:
            width = height = CHECKBOX_SIZE
            canvas.acroForm.checkbox(
                name=name, x=left, y=bottom, size=width, borderWidth=1, fillColor=transparent
            )
        field_ids_by_name[name] = f"{canvas.getPageNumber()}:{left},{PAGE_HEIGHT - bottom - height:.0f}"
        left, text_start = left + width, match.end()
    canvas.drawString(left, baseline, line[text_start:])
    return field_ids_by_name


def draw_purchase_contract() -> SampleForm:
    """Each field is named after the value or the checkbox option that belongs in it."""
    return draw_form(
        "Residential Offer to Purchase",
        [
            "1. Date. This offer is made on [agreement_date:150].",
            "2. Buyer. [buyer_names:450]",
            "3. Seller. [seller_names:450]",
            "4. Property. [full_address:438]",
            "Legal description: [legal_description:418]",
            "Included: [inclusions:200] Excluded: [exclusions:200]",
            "5. Price. $[price:110], of which $[earnest_money:90] is earnest money,",
            "delivered within [earnest_days:34] days to [earnest_holder:250].",
            "6. Financing. [cash] Cash   [conventional] Conventional   [fha] FHA   [va] VA",
            "The loan is $[loan_amount:110] over [loan_term_years:34] years.",
            "7. Contingencies, in days after acceptance. A blank period is waived.",
            "Inspection [inspection_days:34]   Lead paint [lead_paint_days:34]"
            "   Appraisal [appraisal_days:34]",
            "Financing [financing_days:34]   Title [title_days:34]   Association [hoa_review_days:34]"
            "   Insurance [insurance_days:34]",
            "8. Seller pays $[seller_concession:80] of Buyer’s closing costs,",
            "and [compensation_percent:34]% of the price or $[compensation_amount:80] to Buyer’s broker.",
            "9. Survey. Provided by [survey_seller] Seller   [survey_buyer] Buyer   [survey_none] None",
            "10. Home warranty. Seller pays up to $[home_warranty:90].",
            "11. Closing is on [closing_date:140] at [closing_location:220].",
            "12. This offer expires on [expiry_date:140] at [expiry_time:100].",
            PAGE_BREAK,
            "13. Additional terms. [additional_terms:400]",
            "[additional_terms_line_2:504]",
            "",
            "Buyer [signature_1:280]  Date [date_1:120]",
            "",
            "Buyer [signature_2:280]  Date [date_2:120]",
            "",
            "Prepared by [agent_name:190] of [brokerage_name:220]",
        ],
    )


def draw_addendum() -> SampleForm:
    return draw_form(
        "Well and Septic Addendum",
        [
            "This addendum is part of the offer to purchase",
            "[full_address:504]",
            "made by [buyer_names:460]",
            "1. Seller has the well water tested within [test_days:40] days after acceptance.",
            "2. [septic_inspection] Seller also has the septic system inspected.",
            "3. Seller pays up to $[repair_cap:100] to correct what the tests find.",
            "",
            "Buyer [signature_1:280]  Date [date_1:120]",
        ],
    )


def draw_buyer_agreement() -> SampleForm:
    return draw_form(
        "Buyer Agency Agreement",
        [
            "Buyer [buyer_names:220] engages [brokerage_name:200]",
            "from [start_date:130] through [end_date:130].",
            "The fee is [compensation_percent:40]% of the price or $[compensation_amount:90].",
            "Buyer’s lender is [lender:200].",
            "Buyer [signature_1:280]  Date [date_1:120]",
        ],
    )
