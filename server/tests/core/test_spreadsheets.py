import pytest

from dormer.core.spreadsheets import read_tables


@pytest.mark.parametrize("name", ["Linh Nguyễn", "José北京"])
def test_utf_8_text_is_never_read_as_windows_1252(name):
    content = f"Name,Email\n{name},agent@northlake.example\n".encode()

    assert next(read_tables(content))[1] == [name, "agent@northlake.example"]
