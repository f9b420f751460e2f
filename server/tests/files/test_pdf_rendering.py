import io
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pdfplumber
import pytest
from PIL import Image

from dormer.files.pdf_rendering import convert_html_to_pdf, format_basis_points


def read_first_page(content):
    return pdfplumber.open(io.BytesIO(content)).pages[0]


def test_prints_names_outside_latin_1():
    rendered = convert_html_to_pdf("<p>Nguyễn O'Connor</p>")

    assert "Nguyễn O'Connor" in read_first_page(rendered.content).extract_text()


def test_does_not_request_a_linked_image():
    requested_paths = []

    class RecordingHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            requested_paths.append(self.path)
            self.send_error(404)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        convert_html_to_pdf(f'<img src="http://127.0.0.1:{server.server_port}/photo.png">')
        server.shutdown()

    assert requested_paths == []


def test_does_not_embed_a_local_file(tmp_path):
    image_path = tmp_path / "photo.png"
    Image.new("RGB", (8, 8)).save(image_path)

    rendered = convert_html_to_pdf(f'<img src="{image_path.as_uri()}">')

    assert read_first_page(rendered.content).images == []


def test_reports_an_element_box_as_page_fractions():
    rendered = convert_html_to_pdf('<p>First</p><div class="new-page" id="line" style="height: 1.1in"></div>')

    box = rendered.element_boxes["line"]
    assert box.page_index == 1
    assert (box.left, box.top, box.width, box.height) == pytest.approx((0.1, 0.8 / 11, 0.8, 0.1))


@pytest.mark.parametrize(("basis_points", "expected"), [(250, "2.5%"), (2000, "20%"), (0, "0%")])
def test_formats_basis_points_without_trailing_zeros(basis_points, expected):
    assert format_basis_points(basis_points) == expected
