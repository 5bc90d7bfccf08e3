{% extends "web/base.html" %}
{% from "web/components.html" import brand %}
{% from "web/icons.html" import icon %}

{% block head %}
  <meta name="theme-color" content="#FFF1E3" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#3A2810" media="(prefers-color-scheme: dark)">
  <link rel="stylesheet" href="{{ get_asset_url('guest/page.css') }}">
{% endblock %}

{% block body %}
<header class="masthead">
  <div class="container top-bar">
    {{ brand() }}
    <details class="language-switcher">
      <summary class="text-button">{{ icon("language") }}<span class="visually-hidden">{{ translate("language") }}:</span> {{ language_names[locale] }}</summary>
      <nav aria-label="{{ translate('language') }}">
        {% for code, name in language_names.items() %}
        <a href="?lang={{ code }}" lang="{{ code }}"{% if code == locale %} aria-current="true"{% endif %}>{{ name }}{% if code == locale %}{{ icon("checkmark") }}{% endif %}</a>
        {% endfor %}
      </nav>
    </details>
  </div>
</header>
{% block page %}{% endblock %}
{% endblock %}
