"""HTML templates to PDF. Jinja escapes every value, and the renderer loads only `data:` URLs."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined
from weasyprint import CSS, HTML
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import URLFetcher

from dormer.core.formatting import format_cents, format_date, format_instant

PACKAGE_DIRECTORY = Path(__file__).parent.parent
REGULAR_FONT_PATH = PACKAGE_DIRECTORY / "fonts" / "Inter-Regular.ttf"
SEMIBOLD_FONT_PATH = PACKAGE_DIRECTORY / "fonts" / "Inter-SemiBold.ttf"
STYLESHEET_PATH = PACKAGE_DIRECTORY / "templates" / "pdf" / "print.css"


@dataclass(frozen=True, kw_only=True)
class ElementBox:
    """An element's border box as fractions (0 to 1) of its page, from the top left corner."""

    page_index: int
    left: float
    top: float
    width: float
    height: float


@dataclass(frozen=True)
class RenderedPdf:
    content: bytes
    page_count: int
    # The box of each element that has an `id` attribute, by that ID.
    element_boxes: Mapping[str, ElementBox]


def format_basis_points(basis_points: int) -> str:
    """Return `2.5%` for 250."""
    return f"{(Decimal(basis_points) / 100).normalize():f}%"


_environment = Environment(loader=PackageLoader("dormer"), autoescape=True, undefined=StrictUndefined)
_environment.filters.update(
    cents=format_cents, date=format_date, instant=format_instant, percent=format_basis_points
)


def render_html(template_name: str, **context: object) -> str:
    return _environment.get_template(template_name).render(context)


def convert_html_to_pdf(html: str) -> RenderedPdf:
    stylesheet, font_configuration = _load_stylesheet()
    document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"})).render(
        stylesheets=[stylesheet], font_config=font_configuration
    )
    element_boxes = {
        element_id: ElementBox(
            page_index=page_index,
            left=left / page.width,
            top=top / page.height,
            width=(right - left) / page.width,
            height=(bottom - top) / page.height,
        )
        for page_index, page in enumerate(document.pages)
        for element_id, (left, top, right, bottom) in page.anchors.items()
    }
    return RenderedPdf(document.write_pdf(), len(document.pages), element_boxes)


def render_pdf(template_name: str, **context: object) -> RenderedPdf:
    """Render a template that extends `pdf/layout.html`. CPU-heavy: call it in the worker."""
    return convert_html_to_pdf(render_html(template_name, **context))


@cache
def _load_stylesheet() -> tuple[CSS, FontConfiguration]:
    font_configuration = FontConfiguration()
    stylesheet = CSS(
        filename=STYLESHEET_PATH,
        font_config=font_configuration,
        url_fetcher=URLFetcher(allowed_protocols={"file"}),
    )
    return stylesheet, font_configuration
