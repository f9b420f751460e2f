from collections.abc import Mapping
from pathlib import Path

from flask import Response
from jinja2 import Environment, FileSystemLoader

from dormer.auth.pages import CONTENT_SECURITY_POLICY

templates = Environment(loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True)


def render_form(action: str = "", hidden_fields: Mapping[str, str] | None = None) -> Response:
    """Ask for the email to sign in as or, given `hidden_fields`, offer to post them to `action`."""
    html = templates.get_template("form.html").render(action=action, hidden_fields=hidden_fields)
    return Response(html, headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY})
