"""`flask --app dormer.wsgi dnc ...`"""

from pathlib import Path

import click
from flask.cli import AppGroup

from dormer.brokerages.service import find_brokerage_by_email
from dormer.core.clock import get_now
from dormer.core.database import commit_session
from dormer.dnc.national_import import CountDropError, ImportOptions, import_registry_file
from dormer.dnc.registry_formats import RegistryFileError

command_group = AppGroup("dnc", help="National Do Not Call data.")


@command_group.command("import")
@click.argument("domain")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--allow-count-drop", is_flag=True, help="Import even if an area code shrinks by over 10%.")
def import_national_file(domain: str, file: Path, allow_count_drop: bool) -> None:
    """Replace the area codes in FILE, a full list of any size, for the brokerage with email domain DOMAIN."""
    brokerage = find_brokerage_by_email(f"@{domain.lower()}")
    if brokerage is None:
        raise click.ClickException(f"no brokerage has domain={domain!r}")
    options = ImportOptions(
        brokerage_id=brokerage.id,
        actor_id=None,
        file_name=file.name,
        received_on=get_now().date(),
        allow_count_drop=allow_count_drop,
    )
    try:
        with file.open("rb") as stream, click.progressbar(length=100, label="Importing") as bar:
            totals = import_registry_file(stream, options, lambda percent: bar.update(percent - bar.pos))
            bar.update(100 - bar.pos)
    except CountDropError as error:
        raise click.ClickException(f"Nothing was imported. {error} See --allow-count-drop.") from error
    except RegistryFileError as error:
        raise click.ClickException(f"Nothing was imported. {error}") from error
    commit_session()
    click.echo(f"Imported {totals.phone_number_count:,} numbers in {totals.area_code_count} area codes.")
