import sys
from collections.abc import Iterable, Iterator
from pathlib import Path

import click
from sqlalchemy.dialects.postgresql import insert

from evenstep.database import db
from evenstep.drugs.models import DrugName
from evenstep.drugs.rxnorm import RxNormFormatError, RxNormName, parse_names

PROGRESS_INTERVAL_BYTES = 64 * 1024


def read_lines_with_progress(path: Path) -> Iterator[bytes]:
    with (
        path.open("rb") as file,
        click.progressbar(
            length=path.stat().st_size,
            label=f"Reading {path.name}",
            file=sys.stderr,
            update_min_steps=PROGRESS_INTERVAL_BYTES,
        ) as progress,
    ):
        for line in file:
            progress.update(len(line))
            yield line


def upsert_names(names: Iterable[RxNormName]) -> None:
    """Add new names. A name that exists takes the RxCUI, and keeps its spelling and its rank."""
    statement = insert(DrugName)
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[DrugName.lowercase_name], set_={"rxcui": statement.excluded.rxcui}
        ),
        [{"name": name, "rxcui": rxcui, "is_common": False} for name, rxcui in names],
    )
    db.session.commit()


@click.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_rxnorm(file: Path) -> None:
    """Import the ingredient and brand names of FILE, the RXNCONSO.RRF of an RxNorm release."""
    try:
        names = {drug.name.lower(): drug for drug in parse_names(read_lines_with_progress(file))}
    except RxNormFormatError as error:
        raise click.ClickException(f"{file}, {error}. Nothing was changed.") from error
    if not names:
        raise click.ClickException(f"{file} holds no RxNorm ingredient or brand names.")
    upsert_names(names.values())
    click.echo(f"Imported {len(names)} names.")
