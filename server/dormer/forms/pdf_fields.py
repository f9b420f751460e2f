"""Finds the form fields of a PDF and makes the flattened copy that is filled later."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

import pikepdf

from dormer.files.pdfs import open_with_pdfium, save_pdf

MIN_FIELD_EDGE_POINTS = 3


class FormFieldType(StrEnum):
    TEXT = "text"
    CHECKBOX = "checkbox"
    SIGNATURE = "signature"


@dataclass(frozen=True, kw_only=True)
class FormField:
    """A box in points, from the top left corner of the page as displayed."""

    # `page:left,top`. Names in real forms are misleading, so a field is identified by its position.
    id: str
    type: FormFieldType
    page_number: int
    left: float
    top: float
    width: float
    height: float


@dataclass(frozen=True)
class FormPageSize:
    width: float
    height: float


@dataclass(frozen=True)
class FormLayout:
    page_sizes: list[FormPageSize]
    # In reading order.
    form_fields: list[FormField]


@dataclass(frozen=True)
class PreparedForm:
    flattened_content: bytes
    layout: FormLayout
    first_page_text: str


def prepare_form(content: bytes) -> PreparedForm:
    """The flattened copy has no fields, scripts or encryption, and nothing that was typed into `content`."""
    with pikepdf.open(BytesIO(content)) as pdf, pikepdf.new() as flattened_pdf:
        layout = _read_layout(pdf)
        _clear_and_flatten_fields(pdf)
        flattened_pdf.pages.extend(pdf.pages)
        flattened_content = save_pdf(flattened_pdf)
    with open_with_pdfium(flattened_content) as document:
        first_page_text = " ".join(document[0].get_textpage().get_text_range().split())
    return PreparedForm(flattened_content, layout, first_page_text)


def get_display_matrix(page: pikepdf.Page) -> pikepdf.Matrix:
    """Return the transform from user space to the displayed page, whose origin is at its bottom left."""
    rotation = pikepdf.Matrix().rotated(-page.rotation)
    displayed_box = rotation.transform(pikepdf.Rectangle(page.cropbox))
    return rotation @ pikepdf.Matrix(1, 0, 0, 1, -displayed_box.llx, -displayed_box.lly)


def _read_layout(pdf: pikepdf.Pdf) -> FormLayout:
    page_sizes = []
    fields_by_id: dict[str, FormField] = {}
    for page_number, page in enumerate(pdf.pages, 1):
        matrix = get_display_matrix(page)
        page_box = matrix.transform(pikepdf.Rectangle(page.cropbox))
        page_sizes.append(FormPageSize(round(page_box.width, 2), round(page_box.height, 2)))
        for widget in pdf.acroform.get_widget_annotations_for_page(page):
            field_type = _get_field_type(pdf.acroform.get_field_for_annotation(widget))
            box = matrix.transform(widget.rect) & page_box
            is_hidden = widget.flags & pikepdf.AnnotationFlag.hidden
            if field_type is None or is_hidden or min(box.width, box.height) < MIN_FIELD_EDGE_POINTS:
                continue
            top = page_box.height - box.ury
            field_id = f"{page_number}:{box.llx:.0f},{top:.0f}"
            fields_by_id[field_id] = FormField(
                id=field_id,
                type=field_type,
                page_number=page_number,
                left=round(box.llx, 2),
                top=round(top, 2),
                width=round(box.width, 2),
                height=round(box.height, 2),
            )
    return FormLayout(page_sizes, _sort_in_reading_order(list(fields_by_id.values())))


def _sort_in_reading_order(form_fields: list[FormField]) -> list[FormField]:
    rows: list[list[FormField]] = []
    for field in sorted(form_fields, key=lambda field: (field.page_number, field.top)):
        first = rows[-1][0] if rows else None
        if first and first.page_number == field.page_number and field.top < first.top + first.height / 2:
            rows[-1].append(field)
        else:
            rows.append([field])
    return [field for row in rows for field in sorted(row, key=lambda field: field.left)]


def _get_field_type(field: pikepdf.AcroFormField) -> FormFieldType | None:
    if field.is_checkbox or field.is_radio_button:
        return FormFieldType.CHECKBOX
    if field.field_type == "/Sig":
        return FormFieldType.SIGNATURE
    if (field.is_text or field.is_choice) and not _is_fixed_text(field):
        return FormFieldType.TEXT
    return None


def _is_fixed_text(field: pikepdf.AcroFormField) -> bool:
    """A read-only field with a value is part of the form's wording."""
    return bool(field.is_text and field.flags & pikepdf.FormFieldFlag.read_only and field.value_as_string)


def _clear_and_flatten_fields(pdf: pikepdf.Pdf) -> None:
    for page in pdf.pages:
        for widget in pdf.acroform.get_widget_annotations_for_page(page):
            field = pdf.acroform.get_field_for_annotation(widget)
            if field.is_checkbox or field.is_radio_button:
                # The off appearance often draws the box itself.
                widget.obj.AS = pikepdf.Name.Off
            elif field.is_pushbutton or (_has_value(field) and not _is_fixed_text(field)):
                widget.obj.F = int(pikepdf.AnnotationFlag.hidden)
    pdf.acroform.needs_appearances = False
    pdf.flatten_annotations("all")
    for page in pdf.pages:
        for key in ("/Annots", "/AA", "/StructParents"):
            if key in page.obj:
                del page.obj[key]


def _has_value(field: pikepdf.AcroFormField) -> bool:
    return field.value is not None and field.value != ""
