"""Draws the PDF attachments of the invented listings."""

from functools import cache
from io import BytesIO

from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

SELLER_DISCLOSURE = "Seller’s property disclosure"
LEAD_DISCLOSURE = "Lead-based paint disclosure"
HOA_DOCUMENTS = "HOA resale certificate"
FLOOR_PLAN = "Floor plan"

LEFT, RIGHT = 60, 552

# For each page, its heading and its questions with their answers.
FORM_PAGES = {
    SELLER_DISCLOSURE: {
        "The home": [
            ("Has the seller lived in the home during the past year?", True),
            ("Are there easements, other than for utilities or drainage?", False),
            ("Has the home been damaged by fire, wind or flood?", False),
            ("Has the roof been repaired or replaced?", True),
            ("Has water entered the basement?", False),
            ("Was any work done without a required permit?", False),
        ],
        "Systems and appliances": [
            ("Is the heating system in working order?", True),
            ("Is the air conditioning in working order?", True),
            ("Is the plumbing in working order?", True),
            ("Is the electrical system in working order?", True),
            ("Is any equipment rented?", False),
        ],
        "Environment": [
            ("Has the home been tested for radon?", True),
            ("Does the seller know of asbestos or mold?", False),
            ("Does the seller know of an underground storage tank?", False),
            ("Is the property in a designated flood plain?", False),
        ],
    },
    LEAD_DISCLOSURE: {
        "Seller’s statement": [
            ("Was the home built before 1978?", True),
            ("Does the seller know of lead-based paint or its hazards in the home?", False),
            ("Does the seller have records or reports about lead-based paint?", False),
        ],
    },
    HOA_DOCUMENTS: {
        "Assessments": [
            ("Are the monthly dues of $285 paid to date?", True),
            ("Is a special assessment approved or pending?", False),
            ("Is the association a party to a lawsuit?", False),
        ],
        "Rules": [("Are pets allowed?", True), ("Are rentals of less than 30 days allowed?", False)],
    },
}
# For each level, its rooms as name, left, bottom, width and height in feet.
FLOOR_PLAN_PAGES = {
    "Main level": [
        ("Living room", 0, 0, 18, 16),
        ("Entry", 18, 0, 12, 10),
        ("Bath", 18, 10, 12, 6),
        ("Dining room", 0, 16, 15, 14),
        ("Kitchen", 15, 16, 15, 14),
    ],
    "Upper level": [
        ("Primary bedroom", 0, 0, 17, 15),
        ("Bedroom", 17, 0, 13, 15),
        ("Bedroom", 0, 15, 13, 15),
        ("Hall", 13, 15, 7, 15),
        ("Bath", 20, 15, 10, 15),
    ],
}


@cache
def draw_attachment(title: str, address: str) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter, invariant=True)
    for heading in FLOOR_PLAN_PAGES if title == FLOOR_PLAN else FORM_PAGES[title]:
        _draw_header(canvas, title, address, heading)
        if title == FLOOR_PLAN:
            _draw_rooms(canvas, FLOOR_PLAN_PAGES[heading])
        else:
            _draw_questions(canvas, FORM_PAGES[title][heading])
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def _draw_header(canvas: Canvas, title: str, address: str, heading: str) -> None:
    canvas.setFont("Times-Bold", 20)
    canvas.drawString(LEFT, 720, title)
    canvas.setFont("Times-Bold", 13)
    canvas.drawString(LEFT, 660, heading)
    canvas.setFont("Times-Italic", 9)
    canvas.drawString(LEFT, 48, "An invented sample for development.")
    canvas.drawRightString(RIGHT, 48, f"Page {canvas.getPageNumber()}")
    canvas.setFont("Times-Roman", 11)
    canvas.drawString(LEFT, 700, address)
    canvas.line(LEFT, 690, RIGHT, 690)


def _draw_questions(canvas: Canvas, questions: list[tuple[str, bool]]) -> None:
    for index, (question, answer) in enumerate(questions):
        y = 630 - index * 30
        canvas.drawString(LEFT, y, f"{index + 1}.  {question}")
        for x, label, is_checked in ((460, "Yes", answer), (515, "No", not answer)):
            canvas.rect(x, y - 1, 9, 9, fill=is_checked)
            canvas.drawString(x + 14, y, label)
    for x, label in ((LEFT, "Seller’s signature and date"), (322, "Buyer’s signature and date")):
        canvas.line(x, 130, x + 230, 130)
        canvas.drawString(x, 116, label)


def _draw_rooms(canvas: Canvas, rooms: list[tuple[str, int, int, int, int]]) -> None:
    points_per_foot = (RIGHT - LEFT) / 30
    canvas.setLineWidth(3)
    for name, *feet in rooms:
        left, bottom, width, height = (length * points_per_foot for length in feet)
        canvas.rect(LEFT + left, 140 + bottom, width, height)
        center_x, center_y = LEFT + left + width / 2, 140 + bottom + height / 2
        canvas.drawCentredString(center_x, center_y + 2, name)
        canvas.drawCentredString(center_x, center_y - 12, f"{feet[2]} by {feet[3]} ft")
