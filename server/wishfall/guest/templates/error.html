{% extends "guest/layout.html" %}
{% from "web/components.html" import empty_state %}

{% set key = "notFound" if status_code == 404 else "unavailable" %}

{% block title %}{{ translate(key ~ ".title") }}{% endblock %}

{% block page %}
<main class="container page">
  {% call empty_state("link" if key == "notFound" else "offline", translate(key ~ ".title"), translate(key ~ ".text"), heading="h1") %}
  {% if key == "unavailable" %}<a class="button" href="">{{ translate("unavailable.retry") }}</a>{% endif %}
  {% endcall %}
</main>
{% endblock %}
