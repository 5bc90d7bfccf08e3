import typer

from wishfall.accounts.service import find_user_by_email
from wishfall.command_runner import run_command
from wishfall.context import AppContext

commands = typer.Typer(no_args_is_help=True)


async def set_moderator_role(context: AppContext, email: str, *, is_moderator: bool) -> None:
    async with context.create_session() as session:
        user = await find_user_by_email(session, email)
        if user is None:
            raise typer.BadParameter(f"No account has the email {email}.", param_hint="EMAIL")
        user.is_moderator = is_moderator
        await session.commit()


@commands.command("grant")
def grant_role(email: str) -> None:
    """Let the existing account EMAIL sign in at /admin and receive mail about reports."""
    run_command(lambda context: set_moderator_role(context, email, is_moderator=True))
    typer.echo(f"{email} is a moderator.")


@commands.command("revoke")
def revoke_role(email: str) -> None:
    """Remove the role from EMAIL. Its open console sessions stop working at once."""
    run_command(lambda context: set_moderator_role(context, email, is_moderator=False))
    typer.echo(f"{email} is not a moderator.")
