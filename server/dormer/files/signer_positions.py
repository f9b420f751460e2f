"""Where on a PDF a party signs. Whatever makes a PDF supplies these, and `signatures` fills them."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass, field, replace
from enum import StrEnum
from typing import Any, Self

from marshmallow.validate import Range
from pydantic import TypeAdapter

from dormer.files.pdf_rendering import RenderedPdf

PAGE_FRACTION = {"validate": Range(0, 1, error="Keep this on the page.")}


class SignerRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    AGENT = "agent"
    OTHER = "other"


class PositionKind(StrEnum):
    SIGNATURE = "signature"
    INITIALS = "initials"
    DATE = "date"


@dataclass(frozen=True, kw_only=True)
class SignerPosition:
    """A box in fractions of the page as displayed, from its top left corner."""

    kind: PositionKind
    signer_role: SignerRole
    # 0-based among the signers of the role: the second buyer is 1.
    signer_index: int = field(metadata={"validate": Range(min=0)})
    page_number: int = field(metadata={"validate": Range(min=1)})
    left: float = field(metadata=PAGE_FRACTION)
    top: float = field(metadata=PAGE_FRACTION)
    width: float = field(metadata=PAGE_FRACTION)
    height: float = field(metadata=PAGE_FRACTION)

    def shift_pages(self, preceding_page_count: int) -> Self:
        """Return the position in a merged PDF that has `preceding_page_count` pages before this PDF."""
        return replace(self, page_number=self.page_number + preceding_page_count)


_position_list_adapter = TypeAdapter(list[SignerPosition])


def list_signer_positions(rendered_pdf: RenderedPdf) -> list[SignerPosition]:
    """Return a position for each element whose ID is `<kind>-<role>-<index>`, such as `date-buyer-0`."""
    positions = []
    for element_id, box in rendered_pdf.element_boxes.items():
        match element_id.split("-"):
            case [kind, role, index] if kind in list(PositionKind) and role in list(SignerRole):
                position = SignerPosition(
                    kind=PositionKind(kind),
                    signer_role=SignerRole(role),
                    signer_index=int(index),
                    page_number=box.page_index + 1,
                    left=box.left,
                    top=box.top,
                    width=box.width,
                    height=box.height,
                )
                positions.append(position)
    return positions


def serialize_positions(positions: Sequence[SignerPosition]) -> list[dict[str, Any]]:
    """Return `positions` as values for a JSONB column."""
    return [asdict(position) for position in positions]


def parse_positions(values: Sequence[Mapping[str, Any]]) -> list[SignerPosition]:
    return _position_list_adapter.validate_python(values)
