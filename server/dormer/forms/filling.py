"""Fills a flattened form by drawing over it, so that every viewer shows the same values."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from io import BytesIO

import pikepdf
from reportlab.pdfgen.canvas import Canvas

from dormer.files.pdfs import save_pdf
from dormer.files.signer_positions import PositionKind, SignerPosition, SignerRole
from dormer.forms.continuation import AddedSigner, ContinuationItem, draw_continuation_pages
from dormer.forms.evaluation import FormContent, MappedForm
from dormer.forms.field_maps import FieldMap
from dormer.forms.pdf_fields import FormField, FormLayout, get_display_matrix
from dormer.forms.text_layout import TextLine, fit_text, fit_text_with_reference, load_font, normalize_text

# Dark blue tells entries from the form's own text, which Colorado requires, and still copies well.
INK_COLOR = "#0B2559"
MAX_CHECK_MARK_EDGE_POINTS = 6.5
CHECK_MARK_LINE_WIDTH_POINTS = 1.1

# The names of those who sign, in order.
SignerNames = Mapping[SignerRole, Sequence[str]]


@dataclass(frozen=True)
class FilledForm:
    title: str
    content: bytes
    signer_positions: list[SignerPosition]


def fill_form(
    form: MappedForm,
    flattened_content: bytes,
    layout: FormLayout,
    content: FormContent,
    signer_names: SignerNames,
    subject: str,
) -> FilledForm:
    """`subject` names the property or the buyers in the heading of a continuation page."""
    fields_by_id = {form_field.id: form_field for form_field in layout.form_fields}
    lines, continuation_items = _lay_out_texts(content, fields_by_id)
    checked_fields = [fields_by_id[field_id] for field_id in content.checked_field_ids]

    overlay = BytesIO()
    canvas = Canvas(overlay, initialFontName=load_font().fontName, invariant=True, pageCompression=False)
    overlaid_page_numbers = _draw_overlay_pages(canvas, layout, lines, checked_fields)
    added_positions = draw_continuation_pages(
        canvas,
        f"{form.title}: {subject}",
        continuation_items,
        _list_added_signers(form.field_map, signer_names),
    )
    canvas.save()

    signer_positions = _list_signer_positions(form.field_map, layout, signer_names)
    signer_positions += [position.shift_pages(len(layout.page_sizes)) for position in added_positions]
    with pikepdf.open(BytesIO(flattened_content)) as pdf, pikepdf.open(overlay) as overlay_pdf:
        for page_number, overlay_page in zip(overlaid_page_numbers, overlay_pdf.pages, strict=False):
            _stamp_page(pdf, pdf.pages[page_number - 1], overlay_page)
        pdf.pages.extend(overlay_pdf.pages[len(overlaid_page_numbers) :])
        return FilledForm(form.title, save_pdf(pdf), signer_positions)


def _lay_out_texts(
    content: FormContent, fields_by_id: Mapping[str, FormField]
) -> tuple[list[TextLine], list[ContinuationItem]]:
    lines: list[TextLine] = []
    items: list[ContinuationItem] = []
    for field_text in content.texts:
        text = normalize_text(field_text.text)
        form_fields = [fields_by_id[field_id] for field_id in field_text.field_ids]
        fitted_lines = fit_text(text, form_fields)
        if fitted_lines is None:
            item = next((item for item in items if (item.label, item.text) == (field_text.label, text)), None)
            if item is None:
                item = ContinuationItem(len(items) + 1, field_text.label, form_fields[0].page_number, text)
                items.append(item)
            fitted_lines = fit_text_with_reference(text, item.number, form_fields)
        lines += fitted_lines
    return lines, items


def _draw_overlay_pages(
    canvas: Canvas, layout: FormLayout, lines: Sequence[TextLine], checked_fields: Sequence[FormField]
) -> list[int]:
    """Draw a page for each form page that has entries, and return their page numbers."""
    lines_by_page, checked_fields_by_page = defaultdict(list), defaultdict(list)
    for line in lines:
        lines_by_page[line.page_number].append(line)
    for form_field in checked_fields:
        checked_fields_by_page[form_field.page_number].append(form_field)
    page_numbers = sorted({*lines_by_page, *checked_fields_by_page})
    for page_number in page_numbers:
        page_size = layout.page_sizes[page_number - 1]
        canvas.setPageSize((page_size.width, page_size.height))
        canvas.setFillColor(INK_COLOR)
        canvas.setStrokeColor(INK_COLOR)
        canvas.setLineWidth(CHECK_MARK_LINE_WIDTH_POINTS)
        for line in lines_by_page[page_number]:
            canvas.setFont(load_font().fontName, line.font_size)
            canvas.drawString(line.left, page_size.height - line.baseline, line.text)
        for form_field in checked_fields_by_page[page_number]:
            _draw_check_mark(canvas, form_field, page_size.height)
        canvas.showPage()
    return page_numbers


def _draw_check_mark(canvas: Canvas, form_field: FormField, page_height: float) -> None:
    x = form_field.left + form_field.width / 2
    y = page_height - form_field.top - form_field.height / 2
    radius = min(form_field.width, form_field.height, MAX_CHECK_MARK_EDGE_POINTS) / 2
    canvas.line(x - radius, y - radius, x + radius, y + radius)
    canvas.line(x - radius, y + radius, x + radius, y - radius)


def _stamp_page(pdf: pikepdf.Pdf, page: pikepdf.Page, overlay_page: pikepdf.Page) -> None:
    # `Page.add_overlay` would decompress and rewrite the page's own content, which is most of its cost.
    name = page.add_resource(pdf.copy_foreign(overlay_page.as_form_xobject()), pikepdf.Name.XObject)
    matrix = get_display_matrix(page).inverse().encode().decode()
    page.contents_add(b"q\n", prepend=True)
    page.contents_add(f"\nQ q {matrix} cm {name} Do Q\n".encode())


def _list_signer_positions(
    field_map: FieldMap, layout: FormLayout, signer_names: SignerNames
) -> list[SignerPosition]:
    fields_by_id = {form_field.id: form_field for form_field in layout.form_fields}
    positions = []
    for binding in field_map.signers:
        if binding.index >= len(signer_names.get(binding.role, ())):
            continue
        for form_field in (fields_by_id[field_id] for field_id in binding.fields.split()):
            page_size = layout.page_sizes[form_field.page_number - 1]
            position = SignerPosition(
                kind=binding.kind,
                signer_role=binding.role,
                signer_index=binding.index,
                page_number=form_field.page_number,
                left=form_field.left / page_size.width,
                top=form_field.top / page_size.height,
                width=form_field.width / page_size.width,
                height=form_field.height / page_size.height,
            )
            positions.append(position)
    return positions


def _list_added_signers(field_map: FieldMap, signer_names: SignerNames) -> list[AddedSigner]:
    """Return the buyers who outnumber the signature lines of a form that buyers sign."""
    indexes = {
        binding.index
        for binding in field_map.signers
        if (binding.role, binding.kind) == (SignerRole.BUYER, PositionKind.SIGNATURE)
    }
    buyer_names = signer_names.get(SignerRole.BUYER, ()) if indexes else ()
    return [AddedSigner(index, name) for index, name in enumerate(buyer_names) if index not in indexes]
