from flask import Response

from dormer.core.email_templates import EmailContent, render_email_html

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"


def render_notice_page(content: EmailContent, status: int = 200) -> Response:
    """Return a page for a member's browser, in the layout of Dormer's emails."""
    return Response(render_email_html(content), status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
