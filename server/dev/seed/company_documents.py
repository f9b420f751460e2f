from functools import cache
from io import BytesIO

from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

from dev.seed.context import SeedContext
from dormer.company_documents.folders import create_folder
from dormer.company_documents.models import Folder
from dormer.company_documents.schemas import FolderInput
from dormer.company_documents.service import add_document
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.service import store_generated_file
from dormer.users.models import Role

# Name, parent and allowed roles.
FOLDERS = [
    ("Policies", None, None),
    ("Marketing", None, None),
    ("Checklists", "Policies", None),
    ("Front desk", None, [Role.STAFF]),
    ("Broker records", None, [Role.ADMIN]),
]
# Folder, name and text.
DOCUMENTS = [
    (
        "Policies",
        "Agent handbook",
        "How Northlake Realty works with clients, colleagues and other brokerages.",
    ),
    (
        "Policies",
        "Fair housing policy",
        "Every client gets the same service, information and choice of homes.",
    ),
    ("Policies", "Wire-fraud procedure", "Never send wiring instructions by email. Confirm them by phone."),
    ("Checklists", "New listing checklist", "Disclosures, city inspection, photos, sign and lockbox."),
    ("Marketing", "Brand guide", "Use the brokerage’s full name on every sign, post and advertisement."),
    ("Front desk", "Earnest money intake", "Log each deposit on the day that it arrives."),
    ("Broker records", "Trust account review", "Reconciled monthly by the supervising broker."),
]


def seed_company_documents(context: SeedContext) -> None:
    folders: dict[str, Folder] = {}
    for name, parent_name, roles in FOLDERS:
        parent_id = folders[parent_name].id if parent_name else None
        folders[name] = create_folder(
            context.admin, FolderInput(name=name, parent_id=parent_id, allowed_roles=roles)
        )
    for folder_name, name, text in DOCUMENTS:
        stored_file = store_generated_file(context.brokerage.id, _build_pdf(name, text), PDF_MIME_TYPE)
        add_document(context.admin, folders[folder_name], name, stored_file)


@cache
def _build_pdf(title: str, text: str) -> bytes:
    styles, output = getSampleStyleSheet(), BytesIO()
    SimpleDocTemplate(output).build([Paragraph(title, styles["Title"]), Paragraph(text, styles["Normal"])])
    return output.getvalue()
