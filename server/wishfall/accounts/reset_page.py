"""The web page that a mailed password reset link opens."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse

from wishfall.accounts.password_reset import MESSAGES, reset_password
from wishfall.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from wishfall.accounts.throttling import limit_attempts_per_address
from wishfall.context import SessionDep
from wishfall.localization import Locale
from wishfall.schemas import TextParameter
from wishfall.web.rendering import render_page

router = APIRouter(include_in_schema=False)


def render_reset_page(
    template_name: str, locale: Locale, status_code: int = 200, **values: object
) -> HTMLResponse:
    lengths = {"min_length": MIN_PASSWORD_LENGTH, "max_length": MAX_PASSWORD_LENGTH}
    translate = partial(
        MESSAGES.translate, locale, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH
    )
    return render_page(
        f"accounts/{template_name}",
        {"translate": translate, **lengths, **values},
        locale=locale,
        status_code=status_code,
    )


@router.get("/reset-password")
async def show_reset_form(lang: Locale = Locale.EN) -> HTMLResponse:
    return render_reset_page("reset_form.html", lang, token="", has_error=False)


@router.post("/reset-password", dependencies=[Depends(limit_attempts_per_address)])
async def submit_reset_form(
    session: SessionDep,
    token: Annotated[TextParameter, Form()] = "",
    password: Annotated[TextParameter, Form()] = "",
    lang: Locale = Locale.EN,
) -> HTMLResponse:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return render_reset_page("reset_form.html", lang, 422, token=token, has_error=True)
    is_reset = await reset_password(session, token, password)
    await session.commit()
    return render_reset_page("reset_result.html", lang, 200 if is_reset else 410, is_reset=is_reset)
