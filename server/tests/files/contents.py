"""Builds the bytes of PDFs and images."""

from io import BytesIO

import pikepdf
from PIL import Image
from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas


def make_pdf(page_count=1, text="Page"):
    """Return letter pages that read "Page 1", "Page 2" and so on."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter, invariant=True)
    for page_number in range(1, page_count + 1):
        canvas.drawString(72, 720, f"{text} {page_number}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def make_form_pdf(value):
    """Return one page with a text field that holds `value`."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=letter, invariant=True)
    canvas.acroForm.textfield(name="seller", value=value, x=72, y=700, width=300, height=24, borderWidth=0)
    canvas.showPage()
    canvas.save()
    return output.getvalue()


def encrypt_pdf(content, user_password):
    output = BytesIO()
    with pikepdf.open(BytesIO(content)) as pdf:
        pdf.save(output, encryption=pikepdf.Encryption(user=user_password, owner="owner password"))
    return output.getvalue()


def make_image(image_format="JPEG", size=(120, 80), color="steelblue", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


def build_upload(*contents, file_name="upload.pdf"):
    """Return the `data` of a multipart request: `client.post(path, data=build_upload(make_pdf()))`."""
    return {"file": [(BytesIO(content), file_name) for content in contents]}
