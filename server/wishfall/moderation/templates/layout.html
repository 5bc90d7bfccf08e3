{% extends "web/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ get_asset_url('moderation/console.css') }}">
{% endblock %}

{% block header_actions %}
<form class="account" method="post" action="/admin/sign-out">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <span class="metadata">{{ moderator.email }}</span>
  <button class="button button-small button-tonal">Sign out</button>
</form>
{% endblock %}

{% block content %}
<div class="stack">
  <h1>Moderation</h1>
  <nav class="tabs" aria-label="Moderation">
    <a href="/admin"{% if tab == "open" %} aria-current="page"{% endif %}>Open reports <span class="badge badge-accent">{{ open_report_count }}</span></a>
    <a href="/admin/decisions"{% if tab == "decisions" %} aria-current="page"{% endif %}>Past decisions</a>
  </nav>
  {% block list %}{% endblock %}
  {% if next_cursor %}
  <a class="button button-small button-tonal next-page" href="?cursor={{ next_cursor | urlencode }}">Next page</a>
  {% endif %}
</div>
{% endblock %}
