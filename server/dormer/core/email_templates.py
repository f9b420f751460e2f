"""Dormer's email layout. Jinja escapes every value, so users' text stays text."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    heading: str
    paragraphs: Sequence[str]
    # Shown large, such as a sign-in code.
    highlight: str | None = None
    link: EmailLink | None = None
    footnote: str | None = None


def render_email_html(content: EmailContent) -> str:
    return render_template("email/message.html", content=content)


def render_email_text(content: EmailContent) -> str:
    link_text = f"{content.link.label}: {content.link.url}" if content.link else None
    blocks = [content.heading, *content.paragraphs, content.highlight, link_text, content.footnote]
    return "\n\n".join(block for block in blocks if block)
