"""Resets a forgotten password through a single-use mailed link."""

import logging
from datetime import timedelta
from pathlib import Path

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.errors import MailUnavailableError
from wishfall.accounts.models import PasswordReset, User
from wishfall.accounts.passwords import hash_password
from wishfall.accounts.service import PASSWORD_ATTEMPT_LIMIT, find_user_by_email
from wishfall.accounts.sessions import revoke_all_auth_sessions
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.localization import MessageCatalog
from wishfall.mail import Mail, MailError
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit, reset_rate_limit
from wishfall.tokens import generate_token, hash_token

logger = logging.getLogger(__name__)

RESET_LINK_LIFETIME = timedelta(hours=1)
RESET_MAIL_LIMIT = RateLimit("password_reset_mails", 5, timedelta(hours=1))

MESSAGES = MessageCatalog(Path(__file__).parent / "messages")


async def send_reset_link(session: AsyncSession, context: AppContext, email: str) -> None:
    """Mail a link if `email` has an account. Commits `session` before it contacts SMTP."""
    if context.mailer is None:
        raise MailUnavailableError("Password reset needs the SMTP_HOST setting.")
    await enforce_rate_limit(session, RESET_MAIL_LIMIT, email)
    user = await find_user_by_email(session, email)
    if user is None:
        return
    token = generate_token()
    expires_at = get_now() + RESET_LINK_LIFETIME
    session.add(PasswordReset(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at))
    await session.commit()

    # Browsers do not send the fragment, so the token reaches no proxy log.
    link = f"{context.settings.public_url}/reset-password?lang={user.locale}#{token}"
    mail = Mail(
        recipient=user.email,
        subject=MESSAGES.translate(user.locale, "mail_subject"),
        body=MESSAGES.translate(user.locale, "mail_body", link=link),
    )
    try:
        await context.mailer.send(mail)
    except MailError as error:
        logger.error("Password reset mail failed: %s", error)
        raise MailUnavailableError("The SMTP server did not accept the message.") from None


async def reset_password(session: AsyncSession, token: str, password: str) -> bool:
    """Set the password and sign out every device. Return `False` if `token` is not valid."""
    password_hash = await hash_password(password)
    result = await session.exec(
        select(User)
        .join(PasswordReset)
        .where(PasswordReset.token_hash == hash_token(token), PasswordReset.expires_at > get_now())
        .with_for_update(key_share=True)
    )
    user = result.one_or_none()
    if user is None:
        return False
    user.password_hash = password_hash
    await session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user.id))
    await revoke_all_auth_sessions(session, user.id)
    await reset_rate_limit(session, PASSWORD_ATTEMPT_LIMIT, user.email)
    return True
