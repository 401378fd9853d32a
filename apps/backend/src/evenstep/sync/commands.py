import click

from evenstep.sync.versions import reset_epochs


@click.command("reset-epoch")
def reset_epoch() -> None:
    """Make every device upload and download its records again. Run it after a restore."""
    click.echo(f"Reset the sync epoch of {reset_epochs()} accounts.")
