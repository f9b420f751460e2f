"""`flask --app dormer.wsgi addresses ...`"""

import csv
from typing import TextIO

import click
from flask.cli import AppGroup

from dormer.addresses.importing import AddressFileError, import_addresses
from dormer.core.database import commit_session
from dormer.core.fields import STATE_CODES

command_group = AppGroup("addresses", help="Street addresses for autocomplete.")


@command_group.command("import")
@click.argument("file", type=click.File(encoding="utf-8-sig"))
@click.option(
    "--state",
    "default_state_code",
    type=click.Choice(sorted(STATE_CODES), case_sensitive=False),
    metavar="CODE",
    help="The state of rows without a two-letter REGION.",
)
def import_address_file(file: TextIO, default_state_code: str | None) -> None:
    """Add the addresses of FILE, a UTF-8 CSV in OpenAddresses columns. Importing it again adds nothing."""
    try:
        result = import_addresses(file, default_state_code)
    except (AddressFileError, csv.Error, UnicodeDecodeError) as error:
        raise click.ClickException(f"Nothing was imported. FILE must be a UTF-8 CSV: {error}") from error
    commit_session()
    click.echo(f"Read {result.row_count} rows and added {result.added_count} addresses.")
    for reason, row_count in result.skipped_counts_by_reason.most_common():
        click.echo(f"Skipped {row_count} rows: {reason}.")
