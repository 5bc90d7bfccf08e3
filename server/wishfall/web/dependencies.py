from typing import Annotated

from fastapi import Depends, Request

from wishfall.localization import Locale, negotiate_locale


async def get_page_locale(request: Request) -> Locale:
    """The `lang` parameter takes precedence over the browser's languages."""
    languages = request.query_params.get("lang") or request.headers.get("Accept-Language")
    return negotiate_locale(languages)


PageLocale = Annotated[Locale, Depends(get_page_locale)]
