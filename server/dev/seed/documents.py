from functools import cache
from io import BytesIO

from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

from dev.seed.context import SeedContext
from dormer.documents.models import TransactionDocument
from dormer.documents.service import attach_file_to_transaction
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.service import store_generated_file
from dormer.files.signer_positions import PositionKind, SignerPosition, SignerRole
from dormer.signatures.answers import AnswerOrigin, record_signature
from dormer.signatures.marks import Mark
from dormer.signatures.models import SigningMethod, SubjectType
from dormer.signatures.schemas import SignatureInput, SignatureRequestInput, SignerInput
from dormer.signatures.service import create_signature_request
from dormer.signatures.subjects import get_visible_subject

PAGE_WIDTH, PAGE_HEIGHT = letter
MARGIN = 72
# In points from the bottom of the page.
SIGNATURE_LINE_HEIGHTS = (220, 150)
DATE_LINE_LEFT = 380

FINDINGS_BY_TITLE = {
    "Inspection report": (
        ("Roof", "Asphalt shingles, about 9 years old. No leaks found."),
        ("Electrical", "150-amp panel. Two kitchen outlets lack ground-fault protection."),
        ("Plumbing", "Copper supply lines. The water heater is near the end of its life."),
        ("Heating", "Gas furnace, serviced last fall. Working normally."),
        ("Foundation", "Poured concrete with hairline cracks. Dry at the inspection."),
    ),
    "Earnest money receipt": (
        ("Received by", "Mill City Title, in its trust account."),
        ("Method", "Wire transfer, confirmed by phone."),
    ),
    "Well and radon disclosure": (
        ("Wells", "The seller knows of no wells on the property."),
        ("Radon", "Tested two years ago at 2.1 pCi/L. No mitigation system is installed."),
        ("Acknowledgment", "The buyers have received and read this disclosure."),
    ),
}
# Address, title and days ago.
DOCUMENTS = [
    ("905 Alder Court", "Earnest money receipt", 4),
    ("4128 Linden Avenue", "Earnest money receipt", 8),
    ("4128 Linden Avenue", "Inspection report", 3),
    ("4128 Linden Avenue", "Well and radon disclosure", 1),
]


def seed_documents(context: SeedContext) -> None:
    documents = [_add_document(context, *values) for values in DOCUMENTS]
    _collect_first_signature(context, documents[-1])


def _add_document(context: SeedContext, address: str, title: str, age_days: int) -> TransactionDocument:
    stored_file = store_generated_file(context.brokerage.id, _draw_document(title, address), PDF_MIME_TYPE)
    transaction = context.transactions_by_address[address]
    document = attach_file_to_transaction(transaction, stored_file, title, context.agent)
    document.created_at = context.get_instant(-age_days, 14)
    return document


@cache
def _draw_document(title: str, address: str) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter)
    text = canvas.beginText(MARGIN, PAGE_HEIGHT - 90)
    for index, (heading, sentence) in enumerate([(title, address), *FINDINGS_BY_TITLE[title]]):
        text.setFont("Helvetica-Bold", 13 if index else 24, leading=20)
        text.textLine(heading)
        text.setFont("Helvetica", 12, leading=40)
        text.textLine(sentence)
    canvas.drawText(text)
    canvas.setFont("Helvetica", 9)
    for line_height in SIGNATURE_LINE_HEIGHTS:
        for label, left, right in [("Buyer", MARGIN, 340), ("Date", DATE_LINE_LEFT, PAGE_WIDTH - MARGIN)]:
            canvas.line(left, line_height, right, line_height)
            canvas.drawString(left, line_height - 12, label)
    canvas.save()
    return output.getvalue()


def _collect_first_signature(context: SeedContext, document: TransactionDocument) -> None:
    """Leave a request that one of the two buyers has signed."""
    subject = get_visible_subject(context.agent, SubjectType.DOCUMENT, document.id)
    buyers = [signer for signer in subject.signers if signer.role == SignerRole.BUYER]
    request_input = SignatureRequestInput(
        subject_type=SubjectType.DOCUMENT,
        subject_id=document.id,
        file_id=document.file_id,
        signers=[
            SignerInput(
                role=buyer.role,
                index=buyer.index,
                name=buyer.name,
                email=buyer.email,
                method=SigningMethod.IN_PERSON,
            )
            for buyer in buyers
        ],
        added_positions=[
            _build_position(kind, buyer.index, left)
            for buyer in buyers
            for kind, left in [(PositionKind.SIGNATURE, MARGIN), (PositionKind.DATE, DATE_LINE_LEFT)]
        ],
    )
    signer = create_signature_request(context.agent, request_input).signers[0]
    signature_input = SignatureInput(has_consented=True, signature=Mark(text=signer.name))
    record_signature(signer, signature_input, AnswerOrigin(ip_address="192.0.2.10", host=context.agent))


def _build_position(kind: PositionKind, buyer_index: int, left_points: int) -> SignerPosition:
    height = 0.04
    return SignerPosition(
        kind=kind,
        signer_role=SignerRole.BUYER,
        signer_index=buyer_index,
        page_number=1,
        left=left_points / PAGE_WIDTH,
        top=1 - SIGNATURE_LINE_HEIGHTS[buyer_index] / PAGE_HEIGHT - height,
        width=0.26,
        height=height,
    )
