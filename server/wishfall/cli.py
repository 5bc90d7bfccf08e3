"""The operator's command line: `python -m wishfall.cli --help`."""

import json
from pathlib import Path

import typer

from wishfall.application import create_app_without_context
from wishfall.moderation.commands import commands as moderation_commands
from wishfall.stores.commands import commands as store_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(store_commands, name="stores", help="Load and inspect stores.")
cli.add_typer(moderation_commands, name="moderators", help="Manage the moderator role.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_app_without_context().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    cli()
