"""The requests that the app makes to write and negotiate an offer. Each helper expects success."""

import io

import pdfplumber

from tests.files.contents import build_upload


def read_json(response):
    assert response.status_code < 300, response.json
    return response.json


def merge_values(values, changes):
    return values | {
        name: merge_values(values[name], change) if isinstance(change, dict) else change
        for name, change in changes.items()
    }


def create_draft(client, **body):
    return read_json(client.post("/offers", json=body))


def save_draft(client, draft, **changes):
    body = {"terms": merge_values(draft["terms"], changes), "draftRevision": draft["draftRevision"]}
    return read_json(client.put(f"/offers/{draft['id']}/draft", json=body))


def get_draft(client, offer):
    return read_json(client.get(f"/offers/{offer['id']}/draft"))


def get_offer(client, offer):
    return read_json(client.get(f"/offers/{offer['id']}"))


def write_draft(client, mls_number="6412087", **changes):
    """Return a draft for Jordan Reyes."""
    draft = create_draft(client, mlsNumber=mls_number)
    return save_draft(client, draft, **{"buyers": [{"name": "Jordan Reyes"}]} | changes)


def list_codes(findings):
    return [finding["code"] for finding in findings]


def find_document(draft, title):
    return next(document for document in draft["documents"] if document["title"] == title)


def add_document(client, draft, content, **query):
    path = f"/offers/{draft['id']}/documents"
    return read_json(client.post(path, query_string=query, data=build_upload(content)))


def update_document(client, draft, title, **body):
    return client.patch(f"/offer-documents/{find_document(draft, title)['id']}", json=body)


def request_generation(client, draft):
    body = {"acknowledgedWarningCodes": list_codes(draft["findings"])}
    return client.post(f"/offers/{draft['id']}/versions", json=body)


def generate_version(client, draft):
    """Acknowledge every warning, and return the version once the worker has run."""
    version = read_json(request_generation(client, draft))["version"]
    return read_json(client.get(f"/offer-versions/{version['id']}"))


def send_offer(client, draft):
    version = generate_version(client, draft)
    return read_json(client.put(f"/offer-versions/{version['id']}/sent"))


def request_counter(client, offer, **changes):
    terms = merge_values(offer["versions"][-1]["terms"], changes)
    return client.post(f"/offers/{offer['id']}/counters", json={"terms": terms})


def record_counter(client, offer, **changes):
    return read_json(request_counter(client, offer, **changes))


def preview_acceptance(client, version, **body):
    body = {"acceptedOn": "2027-01-11", "finalPriceCents": version["terms"]["priceCents"]} | body
    return client.post(f"/offer-versions/{version['id']}/acceptance-preview", json=body)


def request_acceptance(client, version, **body):
    body = {"acceptedOn": "2027-01-11", "finalPriceCents": version["terms"]["priceCents"]} | body
    return client.put(f"/offer-versions/{version['id']}/acceptance", json=body)


def download_packet(client, version):
    return client.get(f"/offer-versions/{version['id']}/content").get_data()


def open_packet(client, version):
    return pdfplumber.open(io.BytesIO(download_packet(client, version)))


def read_text(pages):
    return " ".join(" ".join(page.extract_text(x_tolerance=1.5).split()) for page in pages)


def read_row(page, label):
    """Return the text that is printed to the right of `label`, where `label` is the whole first cell."""
    for match in page.search(label, regex=False):
        row = page.within_bbox((0, match["top"] - 2, page.width, match["bottom"] + 2))
        cells = [word["text"] for word in row.extract_words(keep_blank_chars=True)]
        if cells[0].strip() == label:
            return "".join(cells[1:]).strip()
    return None
