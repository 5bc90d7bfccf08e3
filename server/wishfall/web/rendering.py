"""Renders the templates under every `<feature>/templates/` directory as HTML responses."""

from collections.abc import Mapping

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, PrefixLoader, StrictUndefined
from markupsafe import Markup

from wishfall.web.assets import PACKAGE_DIRECTORY, get_asset_url

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; font-src 'self'; "
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # A page's URL is its secret: stores must not receive it and search engines must not list it.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}

_environment = Environment(
    loader=PrefixLoader(
        {path.parent.name: FileSystemLoader(path) for path in PACKAGE_DIRECTORY.glob("*/templates")}
    ),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals["get_asset_url"] = get_asset_url


def render_fragment(template_name: str, values: Mapping[str, object]) -> Markup:
    """Render `template_name`, which is `<feature>/<path inside templates/>`."""
    return Markup(_environment.get_template(template_name).render(values))


def render_page(
    template_name: str, values: Mapping[str, object], *, locale: str = "en", status_code: int = 200
) -> HTMLResponse:
    html = render_fragment(template_name, {**values, "locale": locale})
    return HTMLResponse(html, status_code, headers={**PAGE_HEADERS, "Content-Language": locale})
