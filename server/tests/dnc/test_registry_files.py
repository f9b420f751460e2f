import io
import zipfile
from datetime import date

import pytest
from hypothesis import given, strategies

from dormer.dnc import registry_files
from dormer.dnc.registry_files import read_registry_file
from dormer.dnc.registry_formats import RegistryFileError

TEXT = b"703,0080001\n703,5550100\n571,5550102\n"
XML = (
    b"<list type='full'>\n<ac val='703'>\n<ph val='0080001' />\n<ph val='5550100' />\n</ac>\n"
    b"<ac val='571'><ph val='5550102'/></ac></list>\n"
)
EXPECTED_NUMBERS = [5715550102, 7030080001, 7035550100]

VARIANTS = {
    "unchanged": lambda content: content,
    "crlf": lambda content: content.replace(b"\n", b"\r\n"),
    "cr": lambda content: content.replace(b"\n", b"\r"),
    "byte_order_mark": lambda content: b"\xef\xbb\xbf" + content,
    "utf_16": lambda content: content.decode().encode("utf-16"),
    "header": lambda content: b"Downloaded 1/4/2027\nArea Code,Phone Number\n" + content,
    "blank_lines": lambda content: b"\n" + content.replace(b"\n", b"\n \n\n"),
    "no_final_newline": lambda content: content.rstrip(),
    "zipped": lambda content: create_zip({"list.txt": content, "__MACOSX/._list.txt": b"\0\5"}),
}


def create_zip(contents_by_name):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def read_numbers(content):
    batches = read_registry_file(io.BytesIO(content), "list")
    return sorted(number for batch in batches for number in batch.numbers.tolist())


@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("content", [TEXT, XML], ids=["text", "xml"])
def test_variant_reads_like_the_clean_file(content, variant):
    assert read_numbers(VARIANTS[variant](content)) == EXPECTED_NUMBERS


@pytest.mark.samples
@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("file_name", ["synthetic_full_703.txt", "synthetic_full_703.xml"])
def test_sample_variant_lists_the_even_numbers(samples_directory, file_name, variant):
    content = VARIANTS[variant]((samples_directory / "dnc" / file_name).read_bytes())

    assert read_numbers(content)[3:] == list(range(7035550100, 7035550200, 2))


def test_file_saved_by_a_spreadsheet_reads_like_the_clean_file():
    assert read_numbers(b'703.0;;80001.0;\n;;\n"703";"5550100"\n571\t555-0102\n') == EXPECTED_NUMBERS


def test_concatenated_files_may_repeat_their_header():
    assert read_numbers(b"Area,Number\n703,5550100\nArea,Number\n571,5550102\n") == [5715550102, 7035550100]


@given(strategies.lists(strategies.integers(2_000_000_000, 9_999_999_999), min_size=1))
def test_numbers_survive_any_chunk_boundary(numbers):
    content = "".join(f"{str(number)[:3]},{str(number)[3:]}\r\n" for number in numbers).encode()

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(registry_files, "CHUNK_CHARACTER_COUNT", 29)
        assert read_numbers(content) == sorted(numbers)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no phone numbers"),
        (b"<list type='full'><ac val='703'></ac></list>", "no phone numbers"),
        (b"<html><body>Session expired</body></html>", "isn’t a file from the registry"),
        (create_zip({"scan.pdf": b"%PDF"}), "isn’t a file from the registry"),
        (b"7035550100,2027-01-05T09:15:02,A\n", "change list"),
        (XML.replace(b"full", b"change"), "change list"),
        (TEXT[:-4], "cut off"),
        (XML[:-30], "cut off"),
        (create_zip({"list.txt": TEXT})[:-30], "cut off"),
        (create_zip({"list.txt": b"703,5550100\n" * 100_000}), "expands far more"),
        (TEXT + b"703,555O100\n", "Line 4 "),
        (TEXT + b"703,555\xff100\n", "Line 4 "),
        (b"7035550100\n", "Line 1 "),
        (XML.replace(b"5550100", b"55501"), "isn’t laid out"),
        (XML.replace(b"</ac>", b"</ca>"), "damaged near line 5"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_bad_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(RegistryFileError, match=expected_message):
        read_numbers(content)


def test_archive_member_is_dated_by_its_own_name():
    content = create_zip({"2026-8-5_703_guid.txt": TEXT})

    assert next(read_registry_file(io.BytesIO(content), "download.zip")).list_date == date(2026, 8, 5)
