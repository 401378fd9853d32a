from pathlib import Path

import click

from evenstep.coach.training import update_keyword_weights
from evenstep.content.files import CONTENT_DIRECTORY, ContentFileError, read_content
from evenstep.content.seed import seed_content


@click.command("seed")
@click.option("--overwrite", is_flag=True, help="Replace rows that exist, discarding SQL edits.")
@click.option(
    "--directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    default=CONTENT_DIRECTORY,
    help="Read another copy of the content directory.",
)
def run_seed(overwrite: bool, directory: Path) -> None:
    """Insert the missing lessons, coach library, care plan, messages and drug names."""
    try:
        row_count = seed_content(read_content(directory), overwrite=overwrite)
    except ContentFileError as error:
        raise click.ClickException(f"{error}. Nothing was changed.") from error
    update_keyword_weights()
    click.echo(f"Wrote {row_count} rows.")
