{# Blocks: title, head, header_actions and content; or body, to replace the whole layout. #}
{% from "web/components.html" import brand %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <title>{% block title %}{% endblock %} · Wishfall</title>
  <link rel="icon" href="{{ get_asset_url('web/favicon.svg') }}" type="image/svg+xml">
  <link rel="apple-touch-icon" href="{{ get_asset_url('web/logo.png') }}">
  <link rel="preload" href="{{ get_asset_url('web/fonts/inter-latin.woff2') }}" as="font" type="font/woff2" crossorigin>
  <link rel="stylesheet" href="{{ get_asset_url('web/base.css') }}">
  <link rel="stylesheet" href="{{ get_asset_url('web/components.css') }}">
  <link rel="stylesheet" href="{{ get_asset_url('web/forms.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
{% block body %}
  <header class="container top-bar">
    {{ brand() }}
    {% block header_actions %}{% endblock %}
  </header>
  <main class="container page">
    {% block content %}{% endblock %}
  </main>
{% endblock %}
</body>
</html>
