"""Steps of the signing flow, through HTTP, for the tests of every domain that has a signable record."""

import re
from io import BytesIO

import pdfplumber

SIGNATURE_STROKES = [[{"x": 10, "y": 60}, {"x": 60, "y": 10}, {"x": 200, "y": 50}]]


def build_position(kind, signer_index, page_number, left, top, role="buyer"):
    box = {"left": left, "top": top, "width": 0.3, "height": 0.04}
    return {"kind": kind, "signerRole": role, "signerIndex": signer_index, "pageNumber": page_number, **box}


def build_typed_signature(name, initials="XX"):
    return {"hasConsented": True, "signature": {"text": name}, "initials": {"text": initials}}


def get_signing_state(client, subject_type, subject_id):
    query = {"subjectType": subject_type, "subjectId": subject_id}
    return client.get("/signature-subject", query_string=query).json


def request_required_signatures(client, subject_type, subject_id, method="in_person"):
    subject = get_signing_state(client, subject_type, subject_id)["subject"]
    signers = [
        {key: signer[key] for key in ("role", "index", "name", "email")} | {"method": method}
        for signer in subject["signers"]
        if signer["isRequired"]
    ]
    body = {"subjectType": subject_type, "subjectId": subject_id, "fileId": subject["file"]["id"]}
    return client.post("/signature-requests", json=body | {"signers": signers})


def sign_all_in_person(client, signature_request):
    for signer in signature_request["signers"]:
        client.post(f"/signers/{signer['id']}/signature", json=build_typed_signature(signer["name"]))


def get_link_path(email):
    return re.search(r"/public/signing/\S+", email.text).group()


def read_text_at(content, position):
    """Return the text whose characters are centred inside `position`, a position as the API returns it."""
    with pdfplumber.open(BytesIO(content)) as pdf:
        page = pdf.pages[position["pageNumber"] - 1]

        def is_inside(character):
            x = (character["x0"] + character["x1"]) / 2 / page.width - position["left"]
            y = (character["top"] + character["bottom"]) / 2 / page.height - position["top"]
            return 0 <= x <= position["width"] and 0 <= y <= position["height"]

        return "".join(character["text"] for character in page.chars if is_inside(character)).strip()
