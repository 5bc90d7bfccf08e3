"""Prints an account's password reset mail: `python -m dev.print_reset_mail EMAIL`."""

import asyncio

import typer

from dev.dependencies import open_dev_context
from wishfall.accounts.password_reset import send_reset_link


async def send_reset_mail(email: str) -> None:
    async with open_dev_context() as context, context.create_session() as session:
        await send_reset_link(session, context, email)


def print_reset_mail(email: str) -> None:
    asyncio.run(send_reset_mail(email))


if __name__ == "__main__":
    typer.run(print_reset_mail)
